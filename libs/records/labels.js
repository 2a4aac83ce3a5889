import { t } from '../../i18n.js';
import { joinDetails } from '../text/labels.js';
import { formatFixed } from '../text/numbers.js';

export const folderLabel = (name) => name || t('No folder');

/** A paint's brand and code, without a code that is also its name. */
export const productLabel = ({ brand, code, name }) => joinDetails(brand, code !== name && code);

/** For a scan that is an average; otherwise null. */
export const averageLabel = ({ readings, spread }) =>
  readings &&
  t('Mean of {{count}}, spread {{spread}} dE2000', {
    count: readings.length,
    spread: formatFixed(spread)
  });
