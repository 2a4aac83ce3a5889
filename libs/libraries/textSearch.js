import { foldWords, searchWords } from '../text/fold.js';

const [EXACT_CODE, EXACT_NAME, WORD_STARTS, ANYWHERE] = [0, 1, 2, 3];
const RANKS = 4;

// Control characters, which folding leaves alone and nobody types.
const CODE_END = '\u0001';
const LINE_END = '\u0002';

const indexes = new WeakMap();

/**
 * Folds a library's codes and names for searching, unless that is done. Each color has a line of
 * `words`, in which a space precedes every word, and a `compact` line: its code and name, unspaced.
 */
export function prepareSearch(library) {
  if (!indexes.has(library)) {
    const { codes, names } = library;
    const lineOf = (name, index) => ` ${codes[index]}${CODE_END} ${name}`;
    // Folded as one text, since a call for each color would take ten times as long.
    const text = foldWords(names.map(lineOf).join(LINE_END));
    const compact = text.replaceAll(' ', '');
    indexes.set(library, {
      words: text.split(LINE_END),
      compact: compact.split(LINE_END),
      whole: compact
    });
  }
  return indexes.get(library);
}

/** Calls `onHit(index, rank)` for each color that has all `words`, in any order. */
function searchLibrary(library, words, isWanted, onHit) {
  const index = prepareSearch(library);
  if (!words.every((word) => index.whole.includes(word))) return;
  const { compact } = index;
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
    return isWanted(WORD_STARTS) && starts.every((start) => index.words[at].includes(start))
      ? WORD_STARTS
      : ANYWHERE;
  }

  for (let at = 0, end = compact.length; at < end; at++) {
    const line = compact[at];
    if (
      line.includes(longest) &&
      (others.length === 0 || others.every((word) => line.includes(word)))
    ) {
      onHit(at, rankOf(line, at));
    }
  }
}

/**
 * Finds colors by code or name in `sources`, each `{ brand, library }`. Gives the `total` and the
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
    const collect = (typed, offset) =>
      searchLibrary(
        source.library,
        typed,
        (rank) => ranked[offset + rank].length < limit,
        (index, rank) => {
          if (usesBrand && (found.has(index) || !found.add(index))) return;
          total++;
          if (ranked[offset + rank].length < limit) ranked[offset + rank].push({ source, index });
        }
      );
    collect(words, 0);
    if (usesBrand) collect(rest, RANKS);
  }
  return { hits: ranked.flat().slice(0, limit), total };
}
