import { TEXT_LIMITS } from '../../constants/limits.js';
import { t } from '../../i18n.js';

// At most 15 digits, which a number holds exactly. In "7/2027" the year stays.
const LAST_NUMBER = /\d{1,15}(?=(\/20\d\d)?\D*$)/;

const countOn = (digits) => String(Number(digits) + 1).padStart(digits.length, '0');

/** The label after `label`: its last number counts on, and one with no number gains "-2". */
export function labelAfter(label) {
  if (label === '') return '';
  const next = LAST_NUMBER.test(label) ? label.replace(LAST_NUMBER, countOn) : `${label}-2`;
  return [...next].slice(-TEXT_LIMITS.batchLabel).join('');
}

/** The label for a standard's next batch. A voided batch is taken again under its own label. */
export function suggestLabel(lastBatch) {
  if (!lastBatch) return t('Batch 1');
  return lastBatch.voidedAt ? lastBatch.batchLabel : labelAfter(lastBatch.batchLabel);
}
