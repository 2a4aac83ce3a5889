import { readLogFile, writeLogFile } from './logFile';
import { onErrorReported } from './reportError.js';

const MAX_LOG_LENGTH = 100000;
const MAX_ENTRY_LENGTH = 4000;

/** The errors that this phone has kept, as text, newest first. */
export const readErrorLog = readLogFile;
export const clearErrorLog = () => writeLogFile('');

/**
 * Writes each reported error to the log at once, since the app may be about to end. Returns a
 * function that stops it.
 */
export function keepErrorLog() {
  let previous;
  return onErrorReported(({ at, doing, message, stack }) => {
    const details = stack?.includes(message) ? stack : `${message}\n${stack ?? ''}`;
    const entry = `${doing}\n${details}`.slice(0, MAX_ENTRY_LENGTH);
    // A retry that keeps failing must not push everything else out.
    if (entry === previous) return;
    previous = entry;
    console.warn(entry);
    try {
      writeLogFile(`${at} ${entry}\n\n${readLogFile()}`.slice(0, MAX_LOG_LENGTH));
    } catch (error) {
      console.warn('The error log could not be written', error);
    }
  });
}
