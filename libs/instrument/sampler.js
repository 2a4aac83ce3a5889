/**
 * Pairs a spectrum with the moment it was measured. An instrument stores only its last one, so of
 * several measurements made before a fetch, the earlier ones are lost.
 */
export function createSampler(instrument) {
  let unfetched = [];

  function noteMeasurement() {
    unfetched.push(new Date().toISOString());
  }

  /** Gives up the measurements that wait, and returns their times. */
  function release() {
    const times = unfetched;
    unfetched = [];
    return times;
  }

  async function measure() {
    await instrument.measure();
    noteMeasurement();
  }

  /** Resolves to `{ values, takenAt, lost }`, where `lost` counts the overwritten measurements. */
  async function fetch() {
    const known = unfetched.length;
    const values = await instrument.readSpectrum();
    // After a press during the read, these values could be either sample's.
    if (unfetched.length > known) return fetch();
    const times = release();
    return { values, takenAt: times.at(-1), lost: times.length - 1 };
  }

  return { noteMeasurement, measure, fetch, release, isWaiting: () => unfetched.length > 0 };
}
