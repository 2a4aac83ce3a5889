import { t } from '../../i18n.js';
import { formatCount } from '../text/numbers.js';
import { coversAllBands, toBands } from './bands.js';
import { assertColorCount } from './limits.js';
import { excerpt } from './problem.js';

const LISTED = 8;

/** Up to a few of `items`, with a count of the rest. */
export function listOf(items, total = items.length) {
  const listed = items.slice(0, LISTED).join(', ');
  if (total <= LISTED) return listed;
  return t('{{listed}} and {{rest}} more', { listed, rest: formatCount(total - LISTED) });
}

/**
 * What a reader has found in a file, before the rules for all formats are applied. A sample is
 * `{ line, name, code, id, mode, batchOf, date, origin, stated, lab, xyz, values, wavelengths }`,
 * of which only `line` and one kind of value are needed.
 */
export class Findings {
  samples = [];
  /** 1 or 100, where the format lays it down. */
  scale = null;
  /** 1 or 100, where a title or a keyword suggests it. */
  scaleHint = null;
  #remarks = new Set();
  #hasShortSpectra = false;
  #leftOut = [];
  #leftOutCount = 0;

  add(sample) {
    assertColorCount(this.samples.length + 1);
    if (sample.values) {
      sample.bands = toBands(sample.values, sample.wavelengths, sample.line);
      this.#hasShortSpectra ||= !coversAllBands(sample.wavelengths);
      sample.peak = Math.max(...sample.values);
      sample.values = sample.wavelengths = null;
    }
    this.samples.push(sample);
  }

  remark(sentence) {
    this.#remarks.add(sentence);
  }

  /** Lists a row or an object that holds no color that we can read. */
  leaveOut(line, label) {
    assertColorCount(++this.#leftOutCount);
    if (this.#leftOut.length === LISTED) return;
    this.#leftOut.push(
      label && !label.includes('\uFFFD')
        ? t('"{{label}}" (line {{line}})', { label: excerpt(label), line })
        : t('line {{line}}', { line })
    );
  }

  notes() {
    const rows = listOf(this.#leftOut, this.#leftOutCount);
    const leftOut = rows ? [t('Left out, as not a measured color: {{rows}}.', { rows })] : [];
    const short = this.#hasShortSpectra
      ? [
          t(
            'Spectra that stop short of 400 or 700 nm have their end values repeated, so their Lab is an estimate.'
          )
        ]
      : [];
    return [...leftOut, ...short, ...this.#remarks];
  }
}
