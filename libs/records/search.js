import { foldCompact, searchWords } from '../text/fold.js';

// Control characters, which folding leaves alone and nobody types.
const FIELD_END = '\u0001';
const LINE_END = '\u0002';

const linesByList = new WeakMap();

/** Folds the text of `records` for searching, once: a line for each, its fields marked off. */
export function searchLines(records) {
  if (!linesByList.has(records)) {
    const lineOf = ({ code, name, brand, folder, note }) =>
      ['', code, name, brand, folder, note].join(FIELD_END).replaceAll(LINE_END, '');
    // Folded as one text, which is far quicker than a call for each record.
    linesByList.set(records, foldCompact(records.map(lineOf).join(LINE_END)).split(LINE_END));
  }
  return linesByList.get(records);
}

/**
 * The saved colors or folders that have every word of `query` in their name, code, brand, folder or
 * note. Those whose whole code or name was typed come first; otherwise the order is kept.
 */
export function searchRecords(records, query) {
  const words = searchWords(query);
  if (words.length === 0) return records;
  const lines = searchLines(records);
  const whole = words.join('');
  const [exact, others] = [[], []];
  records.forEach((record, at) => {
    if (!words.every((word) => lines[at].includes(word))) return;
    const [, code, name] = lines[at].split(FIELD_END, 3);
    (code === whole || name === whole ? exact : others).push(record);
  });
  return [...exact, ...others];
}
