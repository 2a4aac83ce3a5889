import { WAVELENGTHS } from '../../constants/cie.js';
import { ILLUMINANTS, OBSERVERS } from '../color/conditions.js';

const GRAY = { reflectance: WAVELENGTHS.map(() => 0.2) };
// Long enough for a frame and a tap to get in between two steps.
const PAUSE_MS = 30;

/** Builds a matcher's index for these options of `find` now, instead of at its first search. */
export function prepareMatcher(matcher, { illuminant, observer, spectraOnly }) {
  matcher.find(GRAY, { illuminant, observer, spectraOnly, formula: 'dE76' });
}

/** Prepares all conditions in the background, one at a time. Returns a function that stops it. */
export function prepareAllConditions(matcher) {
  const waiting = OBSERVERS.flatMap((observer) =>
    ILLUMINANTS.map((illuminant) => ({ illuminant, observer }))
  );
  let timer = setTimeout(function prepareNext() {
    prepareMatcher(matcher, waiting.pop());
    if (waiting.length > 0) timer = setTimeout(prepareNext, PAUSE_MS);
  }, PAUSE_MS);
  return () => clearTimeout(timer);
}
