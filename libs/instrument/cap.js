// The white tile is inside a magnetic cap. With it on, or near any magnet, a CR30 recalibrates on
// whatever it faces and returns a fixed spectrum, which differs between units and looks like a white.
import { reportError } from '../errors/reportError.js';
import { areBitIdentical } from './gating.js';

// A captured CR30's fixed spectrum is over 0.7 in every band.
const DARKEST_CAP_BAND = 0.5;

export const couldBeCap = (values) => values.every((value) => value > DARKEST_CAP_BAND);

/**
 * The instrument's fixed spectrum, or null if it shows none. Call it only right after a
 * calibration, when the cap is on with its white side in and measuring does no harm.
 */
export async function learnCapSpectrum(instrument) {
  async function measureAndRead() {
    await instrument.measure();
    return instrument.readSpectrum();
  }
  try {
    const first = await measureAndRead();
    return areBitIdentical(first, await measureAndRead()) ? first : null;
  } catch (error) {
    if (error.code === 'disconnected') throw error;
    // The calibration itself was confirmed, and a model may refuse to measure its own tile.
    reportError(error, 'Learning the cap spectrum');
    return null;
  }
}
