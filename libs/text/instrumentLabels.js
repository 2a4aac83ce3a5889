import { t } from '../../i18n.js';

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
