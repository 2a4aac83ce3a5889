import { t } from '../../i18n.js';
import { formatCount } from '../text/numbers.js';
import { FileProblem } from './problem.js';

const MAX_MB = 32;
const MAX_COLORS = 100000;

/** Throws for a file too large to read, so that a caller can ask before loading it. */
export function assertFileSize(bytes) {
  if (bytes <= MAX_MB * 2 ** 20) return;
  throw new FileProblem(
    t('The file is larger than {{size}} MB. Split it into smaller files.', { size: MAX_MB })
  );
}

export function assertColorCount(count) {
  if (count <= MAX_COLORS) return;
  throw new FileProblem(
    t('The file holds more than {{limit}} colors. Split it into smaller files.', {
      limit: formatCount(MAX_COLORS)
    })
  );
}
