import { reportError } from './reportError.js';

/** Reports what nothing else catches. A fatal error still ends the app, once it is in the log. */
export function reportUncaughtErrors() {
  const systemHandler = global.ErrorUtils.getGlobalHandler();
  global.ErrorUtils.setGlobalHandler((error, isFatal) => {
    reportError(error, isFatal ? 'Uncaught and fatal' : 'Uncaught');
    systemHandler(error, isFatal);
  });
  // React Native tracks rejections in development only.
  global.HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (id, error) => reportError(error, 'Unhandled rejection')
  });
}
