import pLimit from 'p-limit';
import { reporting } from '../errors/reportError.js';
import { createWaits } from './waits.js';

const PATIENCE_MS = 2000;

/** The app's memory of instruments, called in order. A call that fails or stalls gives null. */
export function createSafeMemory(memory) {
  const inOrder = pLimit(1);
  const { within } = createWaits();
  const safely =
    (method) =>
    (...args) =>
      inOrder(() => within(PATIENCE_MS, Promise.resolve(memory[method](...args)), null)).catch(
        reporting('Remembering the instrument', null)
      );

  return {
    findBySerial: safely('findBySerial'),
    lastUsed: safely('lastUsed'),
    remember: safely('remember'),
    forgetLastUsed: safely('forgetLastUsed')
  };
}
