const listeners = new Set();

/**
 * The one way out for an error that is caught and not shown with its cause. `doing` says in a few
 * words what failed. It never throws, and sends nothing anywhere.
 */
export function reportError(error, doing) {
  const entry = {
    at: new Date().toISOString(),
    doing,
    message: String(error),
    stack: error?.stack ?? null
  };
  listeners.forEach((listener) => listener(entry));
}

/** A `catch` handler that reports the error and resolves to `fallback`. */
export const reporting = (doing, fallback) => (error) => {
  reportError(error, doing);
  return fallback;
};

/** Calls `listener({ at, doing, message, stack })` for each report. Returns a function that stops it. */
export function onErrorReported(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
