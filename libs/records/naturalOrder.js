import { foldWords } from '../text/fold.js';

// A number follows its own length, so that a shorter one sorts first.
const withLength = (_, digits) => String(digits.length).padStart(2, '0') + digits;

// Intl.Collator would do, but on Android each of its comparisons is a call into Java.
const sortKey = (text) =>
  foldWords(text)
    .trim()
    .replace(/0*(\d+)/g, withLength);

const compareText = (first, second) => (first < second ? -1 : Number(first > second));

/** `items` by `name`, whatever its case and accents: 2 before 10, and Éclat before Zed. */
export const inNaturalOrder = (items) =>
  items
    .map((item) => ({ item, key: sortKey(item.name) }))
    .sort((one, other) => compareText(one.key, other.key))
    .map(({ item }) => item);
