// One inequality lets one search serve every formula. A bound gives weights for which
//
//     dE² ≥ (ΔL / SL)² + (ΔC / SC)² + (ΔH / SH)²
//
// in plain CIELAB differences from the target. It is a function (radius, reachL, lowC, highC), and
// need hold only for colors with dE ≤ radius, |ΔL| ≤ reachL and a chroma from lowC to highC.
import { RADIANS_PER_DEGREE } from '../color/angles.js';
import { CMC_FACTORS, cmcWeights } from '../color/cmc.js';
import { gOf, ROTATION_HUE, rtOf, scOf, shOf, slOf } from '../color/dE2000.js';
import { dE94Weights } from '../color/dE94.js';

const fixedBound = (weights) => () => weights;

/** For a score that is at least the straight distance divided by `scale`. */
export const distanceBound = (scale) => fixedBound({ SL: scale, SC: scale, SH: scale });

// dE76, dE94 and CMC have that very form, with weights that depend on the target alone.
const dE76Bound = () => distanceBound(1);
const dE94Bound = (lch) => fixedBound(dE94Weights(lch[1]));
function cmcBound(lch) {
  const { SL, SC, SH } = cmcWeights(lch);
  return fixedBound({ SL: CMC_FACTORS.l * SL, SC: CMC_FACTORS.c * SC, SH });
}

/** dE2000's T peaks at 1.5725, near a hue of 234°. */
export const MAX_T = 1.573;
/** Stretching a by 1 + G ≤ 1.5 turns a hue by at most asin(0.5 / 2.5), here in degrees. */
export const MAX_HUE_SHIFT = 11.54;

/** The largest angle in radians between two hues whose ΔH = 2·√(C₁C₂)·sin(Δh/2) is `reachH`. */
export function hueReach(reachH, C1, C2) {
  const widest = 2 * Math.sqrt(C1 * C2);
  return reachH < widest ? 2 * Math.asin(reachH / widest) : Math.PI;
}

/**
 * dE2000² = (ΔL/SL)² + x² + y² + RT·x·y, with x = ΔC′/SC and y = ΔH′/SH.
 *
 * 1. Each weight grows with |L̄ − 50| or with C̄′, so its value at the far end of the range is the
 *    largest. C̄′ ≤ (1 + G)·C̄, which grows with C̄ although G falls.
 * 2. The primes can be dropped. x² + y² = (Δa′² + Δb²)/SC² + ΔH′²·(1/SH² − 1/SC²), and SH ≤ SC.
 *    Stretching a shortens neither Δa nor ΔH: with t = (1 + G)², the slope of ΔH′²/2 in t is
 *    (a₁²·C₂′/C₁′ + a₂²·C₁′/C₂′)/2 − a₁a₂, which is never negative (arithmetic ≥ geometric mean).
 * 3. The rotation can take away at most |RT|/2 of x² + y², since |x·y| ≤ (x² + y²)/2. |RT| grows
 *    with C̄′ and as the mean hue h̄′ nears 275°, so take the nearest that h̄′ can come.
 * 4. h̄′ lies Δh′/2 from the target's h′. As |RT| ≤ √3, x² + y² + RT·x·y ≥ y²/4, so
 *    |ΔH′| ≤ 2·radius·SH, and that limits Δh′, because C′ ≥ C.
 * 5. RT is never positive, so the rotation takes away only where x and y share a sign. For colors
 *    sure to have the lower C′, a turn to a higher hue therefore need not be counted.
 */
function dE2000Bound(lch) {
  const L1 = lch[0];
  const C1 = lch[1];
  const upToBlue = (ROTATION_HUE - lch[2] + 360) % 360;
  const maxStretch = 1 + gOf(C1 / 2);

  return (radius, reachL, lowC, highC) => {
    const Cbar = (C1 + highC) / 2;
    const Cbarp = (1 + gOf(Cbar)) * Cbar;
    const SH = shOf(Cbarp, MAX_T);
    const halfTurn = hueReach(2 * radius * SH, C1, lowC) / RADIANS_PER_DEGREE / 2;
    const turnUp = maxStretch * highC < C1 ? 0 : halfTurn;
    const fromBlue = Math.min(upToBlue - turnUp, 360 - upToBlue - halfTurn) - MAX_HUE_SHIFT;
    const RT = rtOf(Cbarp, ROTATION_HUE + Math.max(0, fromBlue));
    const widening = 1 / Math.sqrt(1 - Math.abs(RT) / 2);
    return {
      SL: slOf(50 + Math.abs(L1 - 50) + reachL / 2),
      SC: scOf(Cbarp) * widening,
      SH: SH * widening
    };
  };
}

const BOUNDS = { dE76: dE76Bound, dE94: dE94Bound, dE2000: dE2000Bound, CMC21: cmcBound };

/** The bound of `formula` around a target's [L, C, h]. */
export const formulaBound = (formula, lch) => BOUNDS[formula](lch);
