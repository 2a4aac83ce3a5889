import { foldWords, searchWords } from '../text/fold.js';

const [EXACT_CODE, EXACT_NAME, WORD_STARTS, ANYWHERE] = [0, 1, 2, 3];
const RANKS = 4;

// Control characters, which folding leaves alone and nobody types.
const CODE_END = '\u0001';
const LINE_END = '\u0002';

const COLORS_PER_PART = 2000;

const indexes = new WeakMap();

/**
 * The folded codes and names of the colors from `first` on. Each color has a line of `words`, in
 * which a space precedes every word, and a `compact` line: its code and name, unspaced.
 */
function foldPart({ codes, names }, first) {
  const lines = names
    .slice(first, first + COLORS_PER_PART)
    .map((name, at) => ` ${codes[first + at]}${CODE_END} ${name}`);
  // Folded as one text, since a call for each color would take far longer.
  const text = foldWords(lines.join(LINE_END));
  const whole = text.replaceAll(' ', '');
  return { first, whole, words: text.split(LINE_END), compact: whole.split(LINE_END) };
}

/** Prepares one more part of a library for searchColors. False if there was none left. */
export function prepareMoreSearch(library) {
  if (!indexes.has(library)) indexes.set(library, []);
  const parts = indexes.get(library);
  const first = parts.length * COLORS_PER_PART;
  if (first >= library.size) return false;
  parts.push(foldPart(library, first));
  return true;
}

/** Calls `onHit(index, rank)` for each color that has all `words`, in any order. */
function searchPart(part, words, isWanted, onHit) {
  if (!words.every((word) => part.whole.includes(word))) return;
  const { compact } = part;
  const [longest, ...others] = [...words].sort((one, other) => other.length - one.length);
  const typedLength = words.join('').length;
  const starts = words.map((word) => ` ${word}`);

  function rankOf(line, at) {
    const codeLength = line.indexOf(CODE_END);
    const isAll = (text) => words.every((word) => text.includes(word));
    if (codeLength === typedLength && isAll(line.slice(0, codeLength))) return EXACT_CODE;
    if (line.length - codeLength - 1 === typedLength && isAll(line.slice(codeLength))) {
      return EXACT_NAME;
    }
    return isWanted(WORD_STARTS) && starts.every((start) => part.words[at].includes(start))
      ? WORD_STARTS
      : ANYWHERE;
  }

  for (let at = 0, end = compact.length; at < end; at++) {
    const line = compact[at];
    if (
      line.includes(longest) &&
      (others.length === 0 || others.every((word) => line.includes(word)))
    ) {
      onHit(part.first + at, rankOf(line, at));
    }
  }
}

/**
 * Finds colors by code or name in `sources`, each `{ brand, library }` and prepared.
 * Gives the `total` and the
 * first `limit` `hits`, as `{ source, index }`: exact codes, exact names, then colors with words
 * that begin as typed, then the rest. Colors that need the brand for a word ("behr white") follow.
 */
export function searchColors(sources, query, limit) {
  const words = searchWords(query);
  const ranked = Array.from({ length: 2 * RANKS }, () => []);
  let total = 0;
  for (const source of words.length > 0 ? sources : []) {
    const brandWords = searchWords(source.brand);
    const brand = brandWords.join('');
    const rest = words.filter((word) => word !== brand && !brandWords.includes(word));
    const usesBrand = rest.length > 0 && rest.length < words.length;
    const found = new Set();
    function collect(typed, offset) {
      const hasRoom = (rank) => ranked[offset + rank].length < limit;
      function onHit(index, rank) {
        if (found.has(index)) return;
        if (usesBrand) found.add(index);
        total++;
        if (hasRoom(rank)) ranked[offset + rank].push({ source, index });
      }
      for (const part of indexes.get(source.library)) searchPart(part, typed, hasRoom, onHit);
    }
    collect(words, 0);
    if (usesBrand) collect(rest, RANKS);
  }
  return { hits: ranked.flat().slice(0, limit), total };
}
