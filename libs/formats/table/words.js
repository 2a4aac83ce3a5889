// Lines whose cells are parted by white space, as in CGATS.

const WORD = /"((?:[^"]|"")*)"(?=\s|$)|#.*|\S+/g;

// A bare hyphen is how some programs write an empty name.
const bare = (word) => (word === '-' ? '' : word);

/** A line's words and quoted texts, up to any comment. */
export function wordsOf(line) {
  if (!/["#]/.test(line)) return (line.match(/\S+/g) ?? []).map(bare);
  const words = [];
  for (const [word, quoted] of line.matchAll(WORD)) {
    if (word[0] === '#') break;
    words.push(quoted === undefined ? bare(word) : quoted.replace(/""/g, '"').trim());
  }
  return words;
}

/** One cell's text, without any quotes around it. */
export function cellText(cell) {
  const text = cell.trim();
  const isQuoted = text.length > 1 && text[0] === '"' && text.endsWith('"');
  return isQuoted ? text.slice(1, -1).replace(/""/g, '"').trim() : bare(text);
}
