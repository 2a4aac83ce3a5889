/** `text` within `limit` characters. The middle goes, since names often differ only at their end. */
export function shorten(text, limit) {
  if (text.length <= limit) return text;
  const characters = [...text];
  if (characters.length <= limit) return text;
  const tail = Math.floor(limit / 3);
  return [...characters.slice(0, limit - tail - 1), '…', ...characters.slice(-tail)].join('');
}

/** The name that `short` stands for, where an import had to shorten it and kept it in `note`. */
export const unshortened = (short, note, limit) =>
  note && shorten(note, limit) === short ? note : short;
