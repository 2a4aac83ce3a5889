/** The best `count` `{ id, score }` entries so far, lowest score first and then lowest id. */
export function createRanking(count) {
  const entries = [];

  function offer(id, score) {
    let place = entries.length;
    while (place > 0) {
      const ahead = entries[place - 1];
      if (ahead.score < score || (ahead.score === score && ahead.id < id)) break;
      if (place < count) entries[place] = ahead;
      place--;
    }
    if (place < count) entries[place] = { id, score };
  }

  /** No color with a higher score can still get in. */
  const cutoff = () => (entries.length < count ? Infinity : entries[count - 1].score);

  return { entries, offer, cutoff };
}
