import { t } from '../../i18n.js';
import { formatCount } from './numbers.js';

export { conditionsLabel } from '../color/index.js';

export const formulaLabel = (formula) => (formula === 'CMC21' ? 'CMC 2:1' : formula);

/** Parts of one line, without the empty ones. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

/** Where a color's values came from; null if they were measured here. */
export const originLabel = (origin) =>
  ({
    demo: t('Demo'),
    library: t('From a library'),
    computed: t('Computed'),
    srgb: t('Converted from sRGB')
  })[origin] ?? null;

export const colorCountLabel = (count) =>
  t('{{shown}} colors', { count, shown: formatCount(count) });

export const libraryOriginLabel = ({ origin, hasSpectra }) =>
  ({
    measured: hasSpectra ? t('Measured spectra') : t('Measured Lab'),
    srgb: t('Converted from sRGB, not measured'),
    computed: t('Computed, not measured')
  })[origin];

export const scanLabel = ({ note, origin }) =>
  note || (origin === 'demo' ? t('Demo scan') : t('Scan'));

export const modelLabel = ({ model }) => (model === 'pro' ? t('Pro') : t('Standard'));

/** An instrument by its model and the end of its serial. */
export const deviceLabel = (device) => `${modelLabel(device)} ···${device.serial.slice(-4)}`;

export const batteryLabel = ({ batteryPct }) =>
  batteryPct === null ? t('Not reported') : `${batteryPct}%`;

export const problemLabel = (problem) =>
  ({
    'invalid-reading': t('Reading invalid, rescan'),
    disconnected: t('Device disconnected'),
    'no-answer': t('The instrument did not answer. Try again.'),
    'calibration-failed': t('Calibration failed. Check the white tile and try again.'),
    'needs-calibration': t('The instrument needs calibrating, so no reading was taken.'),
    'connect-failed': t('Connection failed. Check that the instrument is on, and try again.'),
    'discovery-failed': t('The search for instruments failed. Try again.')
  })[problem];

export const directionLabel = (word) =>
  ({
    lighter: t('lighter'),
    darker: t('darker'),
    'more saturated': t('more saturated'),
    'less saturated': t('less saturated'),
    redder: t('redder'),
    yellower: t('yellower'),
    greener: t('greener'),
    bluer: t('bluer')
  })[word];

/** How a verdict looks: its word, icon and tone. */
export const verdictLook = (pass) =>
  pass
    ? { word: t('PASS'), icon: 'check-circle', tone: 'pass' }
    : { word: t('FAIL'), icon: 'cancel', tone: 'fail' };

/** Why premium colors are locked, for a premiumStatus; null while they are not. */
export const premiumLockLabel = (status) =>
  ({
    none: t('Locked: needs a subscription'),
    expired: t('Locked: the subscription has expired'),
    unchecked: t('Locked until the subscription can be checked again')
  })[status] ?? null;
