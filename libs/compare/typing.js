import { lockedConditions } from './sides.js';

/**
 * What to ask for when the user types over the side at `position` (0 or 1, or null for none):
 * `{ positions, conditions, locked }`, or null if nothing. Empty sides are always asked for. Typed
 * sides are asked for together, so that their conditions can change but never differ.
 */
export function planTyping(sides, position, preferred) {
  const isAsked = (side, at) => !side || at === position || (side.typed && position !== null);
  const positions = [0, 1].filter((at) => isAsked(sides[at], at));
  if (positions.length === 0) return null;
  const lock = lockedConditions(...sides.filter((side, at) => !positions.includes(at)));
  const { illuminant, observer } = lock ?? lockedConditions(...sides) ?? preferred;
  return { positions, conditions: { illuminant, observer }, locked: Boolean(lock) };
}

/** The sides, with `labs` typed under `conditions` at `positions`. */
export const applyTyping = (sides, positions, labs, conditions) =>
  sides.map((side, at) =>
    positions.includes(at) ? { lab: labs[positions.indexOf(at)], conditions, typed: true } : side
  );
