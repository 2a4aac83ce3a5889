import { clearErrorLog, keepErrorLog, readErrorLog } from '../../../libs/errors/errorLog.js';
import { reportUncaughtErrors } from '../../../libs/errors/globalHandlers';
import { reportError } from '../../../libs/errors/reportError.js';
import { shareErrorLog } from '../../../stores/errorLog.js';
import { resetPhone, sharedText } from '../../support/native/phone.js';

let stop;
beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  resetPhone();
  stop = keepErrorLog();
});
afterEach(() => stop());

test('the shared log says what failed and why, newest first', async () => {
  reportError(new Error('Disk full'), 'Saving a scan');
  reportError('not even an Error', 'Copying');
  await shareErrorLog();
  expect(sharedText()).toMatch(
    /Copying\nnot even an Error[^]*Saving a scan\nError: Disk full\n +at /
  );
  clearErrorLog();
  expect(readErrorLog()).toBe('');
});

test('a failure that repeats is kept once, and the log stays small', () => {
  const error = new Error('Offline');
  [1, 2, 3].forEach(() => reportError(error, 'Uploading'));
  expect(readErrorLog().match(/Uploading/g)).toHaveLength(1);
  for (let n = 0; n < 60; n++) reportError(`${n} ${'x'.repeat(9000)}`, 'Flooding');
  expect(readErrorLog().length).toBeLessThanOrEqual(100000);
  expect(readErrorLog()).toContain('Flooding\n59 x');
});

test('a fatal error is in the log before the system ends the app', () => {
  let logAtTheEnd;
  let handler = () => (logAtTheEnd = readErrorLog());
  global.ErrorUtils = {
    getGlobalHandler: () => handler,
    setGlobalHandler: (replacement) => (handler = replacement)
  };
  reportUncaughtErrors();
  handler(new Error('Broken'), true);
  expect(logAtTheEnd).toContain('Uncaught and fatal\nError: Broken');
});
