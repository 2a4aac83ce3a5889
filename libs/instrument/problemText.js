import { t } from '../../i18n.js';

const TEXTS = {
  'invalid-reading': () => t('Reading invalid, rescan'),
  disconnected: () => t('Device disconnected'),
  'no-answer': () => t('The instrument did not answer. Try again.'),
  'calibration-failed': () => t('Calibration failed. Check the white tile and try again.'),
  'needs-calibration': () => t('The instrument needs calibrating, so no reading was taken.'),
  'cap-on': () =>
    t(
      'The cap or a magnet is in the way, so nothing was measured. Calibrate again, then remove the cap.'
    ),
  'reading-dropped': () => t('A reading from the instrument was not kept. Scan that sample again.'),
  'readings-lost': (count) =>
    t('{{count}} earlier presses of the button were lost. Only the last sample was read.', {
      count
    }),
  'connect-failed': () => t('Connection failed. Check that the instrument is on, and try again.'),
  'discovery-failed': () => t('The search for instruments failed. Try again.'),
  'location-off': () =>
    t('Location is off. This version of Android finds Bluetooth devices only while it is on.'),
  'no-radio': () => t('The browser finds no Bluetooth on this device.'),
  'chooser-refused': () => t("The browser did not allow Bluetooth. Check this site's permissions.")
};

/** What to tell the user of the `problem` in the session's store. */
export const problemText = ({ problem, lostReadings }) => TEXTS[problem](lostReadings);
