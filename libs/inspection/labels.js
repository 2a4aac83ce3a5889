import { t } from '../../i18n.js';

/** How a verdict looks: its word, icon and tone. */
export const verdictLook = (pass) =>
  pass
    ? { word: t('PASS'), icon: 'check-circle', tone: 'pass' }
    : { word: t('FAIL'), icon: 'cancel', tone: 'fail' };
