import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { t } from '../../i18n.js';
import { isCgats, readCgats } from './cgats.js';
import { colorsFrom } from './colors.js';
import { readCsv } from './csv.js';
import { isXml, readCxf } from './cxf.js';
import { Findings } from './findings.js';
import { assertFileSize } from './limits.js';
import { FileProblem } from './problem.js';
import { isQtx, readQtx } from './qtx.js';

const READERS = [
  { format: 'cxf', recognizes: isXml, read: readCxf },
  { format: 'qtx', recognizes: isQtx, read: readQtx },
  { format: 'cgats', recognizes: isCgats, read: readCgats },
  { format: 'csv', recognizes: () => true, read: readCsv }
];
const SHARE_OF_READING = 0.85;

function assertText(bytes) {
  const start = String.fromCharCode(...bytes.subarray(0, 12));
  if (/^(PK\x03\x04|\xD0\xCF\x11\xE0)/.test(start)) {
    throw new FileProblem(
      t('This is a workbook or an archive. Save the sheet as "CSV UTF-8", or unpack the archive.')
    );
  }
  const instead = t('Save the colors as CxF, CGATS, QTX or CSV instead.');
  if (start.startsWith('%PDF')) throw new FileProblem(`${t('This is a PDF.')} ${instead}`);
  if (/^(\x89PNG|\xFF\xD8\xFF|GIF8[79]a|II\*\0|MM\0\*|RIFF[^]{4}WEBP|\0[^]{3}ftyp)/.test(start)) {
    throw new FileProblem(`${t('This is an image.')} ${instead}`);
  }
}

function textOf(bytes) {
  assertFileSize(bytes.length);
  assertText(bytes);
  const text = legacyHookDecode(bytes, 'utf-8').replace(/\r\n?/g, '\n');
  // Some programs pad a file with NUL bytes, or end it as DOS did.
  let end = text.length;
  while (end > 0 && text[end - 1] <= ' ') end--;
  if (end === 0) throw new FileProblem(t('The file is empty.'));
  if (/\0[^]?\0/.test(text.slice(0, Math.min(end, 200)))) {
    throw new FileProblem(t('This is not UTF-8 text. Save it as CxF, CGATS, QTX or "CSV UTF-8".'));
  }
  return /[\0\x1a]/.test(text.slice(end)) ? text.slice(0, end) : text;
}

function* within(from, to, steps) {
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
    yield from + (to - from) * Math.min(1, value);
  }
}

/** readColorFile as a generator, which yields its progress (0–1) between short steps. */
export function* readColorFileInSteps(bytes, answers = {}) {
  const text = textOf(bytes);
  const { format, read } = READERS.find(({ recognizes }) => recognizes(text));
  const findings = new Findings();
  yield* within(0, SHARE_OF_READING, read(text, findings));
  if (findings.samples.length === 0) {
    const none = t('The file holds no spectra, Lab or XYZ values.');
    throw new FileProblem([none, ...findings.notes()].join(' '));
  }
  const found = yield* within(SHARE_OF_READING, 1, colorsFrom(findings, answers));
  return { ...found, notes: findings.notes(), format };
}

/**
 * Reads a CxF3, CGATS, QTX or CSV file, told apart by content. Returns:
 * - `colors`: each `{ name, code, reflectance }` or `{ name, code, lab, conditions }`, where
 *   `conditions` is null if the file leaves them open. A batch has `batchOf`, its standard's name.
 * - `notes`: sentences for a preview. `format`: 'cxf', 'cgats', 'qtx' or 'csv'.
 * - `details`: each color's `{ line, date, origin }`, where known.
 * - `unstated`: which of 'illuminant' and 'observer' the file leaves open.
 *
 * `answers` is `{ illuminant, observer, scale }`, and fills only what the file leaves open; `scale`
 * is 100 for percent and 1 for fractions. Throws a FileProblem that names the cause.
 */
export function readColorFile(bytes, answers) {
  const steps = readColorFileInSteps(bytes, answers);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
