import { hueAngle } from './angles.js';

export const chromaOf = (a, b) => Math.sqrt(a * a + b * b);

/** [L, a, b] to [L, C, h], with h in degrees. */
export const labToLch = ([L, a, b]) => [L, chromaOf(a, b), hueAngle(a, b)];
