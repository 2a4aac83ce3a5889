// A slow phone parses and checks this much in a few hundredths of a second.
const SLICE_CHARACTERS = 100000;

function parseOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    // Only a guess at where to cut was wrong. The last parse reports any real fault.
    return null;
  }
}

/**
 * Parses a JSON object that has a long array of objects under `colors`, a slice at a time. Yields
 * the array's items in batches, and returns the object with the items that are left.
 *
 * It guesses that an item ends at `},`. A guess is right exactly if the text up to it parses; after
 * a wrong one, the rest is parsed in one go.
 */
export function* parseColorsInSlices(text) {
  const opening = /"colors"\s*:\s*\[/.exec(text);
  const head = opening ? text.slice(0, opening.index + opening[0].length) : '';
  const itemEnd = /\}\s*,(?=\s*\{)/g;
  let next = head.length;
  if (opening && parseOrNull(`${head}]}`)?.colors?.length === 0) {
    for (;;) {
      itemEnd.lastIndex = next + SLICE_CHARACTERS;
      const cut = itemEnd.exec(text);
      const items = cut && parseOrNull(`[${text.slice(next, cut.index + 1)}]`);
      if (!items) break;
      next = itemEnd.lastIndex;
      yield items;
    }
  }
  return JSON.parse(head + text.slice(next));
}
