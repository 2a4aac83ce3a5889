import { reportError } from './reportError.js';

export function reportUncaughtErrors() {
  addEventListener('error', ({ error, message }) => reportError(error ?? message, 'Uncaught'));
  addEventListener('unhandledrejection', ({ reason }) =>
    reportError(reason, 'Unhandled rejection')
  );
}
