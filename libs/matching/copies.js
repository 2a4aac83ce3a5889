/** The longest ranking that a grid without its surplus copies can serve. */
export const KEPT_COPIES = 12;

/**
 * Spots surplus copies among colors shown to it in order of id. Copies tie, and a tie goes to the
 * lower id, so a color that follows KEPT_COPIES copies of itself is never listed. No bound could
 * skip it, though. `scoreAlike(id, id)` says whether two colors at one point are true copies.
 */
export function createCopyCounter(scoreAlike) {
  const originals = new Map();

  return function isSurplus(id, L, a, b) {
    // Where two different points share a key, the later one is simply kept.
    const key = L + Math.E * a + Math.PI * b;
    const original = originals.get(key);
    if (!original) {
      originals.set(key, { id, L, a, b, copies: 1 });
      return false;
    }
    const samePoint = original.L === L && original.a === a && original.b === b;
    return samePoint && scoreAlike(original.id, id) && ++original.copies > KEPT_COPIES;
  };
}
