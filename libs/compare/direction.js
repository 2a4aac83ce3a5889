import { labDifferences, labToLch } from '../color/index.js';

// CIELAB units. Smaller differences are within an instrument's repeatability.
const WORTH_NAMING = 0.1;
// Below this chroma, or past this turn in degrees, a hue shift says less than Δa and Δb do.
const NEUTRAL_CHROMA = 3;
const LARGE_TURN = 45;
// A color this close to an axis, in degrees, already has that hue, so the next axis is named.
const ON_AXIS = 20;
const TOWARD_AXIS = ['redder', 'yellower', 'greener', 'bluer'];

const word = (difference, ifPositive, ifNegative) =>
  Math.abs(difference) < WORTH_NAMING ? [] : [difference > 0 ? ifPositive : ifNegative];

/** How the sample's Lab differs from the reference's, such as `['lighter', 'less saturated']`. */
export function describeDirection(reference, sample) {
  const { dL, da, db, dC, dH } = labDifferences(reference, sample);
  const [, C1, h1] = labToLch(reference);
  const [, C2, h2] = labToLch(sample);
  const turn = 180 - Math.abs(180 - Math.abs(h2 - h1));
  const hueWords =
    Math.min(C1, C2) < NEUTRAL_CHROMA || turn > LARGE_TURN
      ? [...word(da, 'redder', 'greener'), ...word(db, 'yellower', 'bluer')]
      : word(
          dH,
          TOWARD_AXIS[Math.ceil((h1 + ON_AXIS) / 90) % 4],
          TOWARD_AXIS[Math.floor((h1 - ON_AXIS + 360) / 90) % 4]
        );
  return [
    ...word(dL, 'lighter', 'darker'),
    ...word(dC, 'more saturated', 'less saturated'),
    ...hueWords
  ];
}
