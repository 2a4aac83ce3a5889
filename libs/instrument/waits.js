const NEVER = { then() {} };

/** Waits that all end: at their time limit, or at once when `abort` is called. */
export function createWaits() {
  const rejecters = new Set();
  let abortReason = null;

  /** Settles as `promise` does, or resolves to `fallback` after `ms`. */
  function within(ms, promise, fallback) {
    let timer;
    let rejecter;
    return new Promise((resolve, reject) => {
      rejecter = reject;
      rejecters.add(reject);
      timer = setTimeout(() => resolve(fallback), ms);
      promise.then(resolve, reject);
      if (abortReason) reject(abortReason);
    }).finally(() => {
      clearTimeout(timer);
      rejecters.delete(rejecter);
    });
  }

  /** Rejects every wait, present and future, with `reason`. */
  function abort(reason) {
    abortReason = reason;
    rejecters.forEach((reject) => reject(reason));
  }

  return { within, pause: (ms) => within(ms, NEVER), abort };
}
