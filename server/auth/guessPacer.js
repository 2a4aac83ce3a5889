import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { LruMap } from 'toad-cache';
import { tooManyAttempts } from '../errors.js';

const FREE_GUESSES = 5;
const GUESSES_PER_DOUBLING = 3;
const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 15 * 60 * 1000;
// Half of the app's timeout. A longer pause is answered with a 429.
const LONGEST_HOLD_MS = 5000;
// Beyond this many failures an account is being guessed at from many places.
const FAILURES_PER_ACCOUNT = 100;
const HEAD_START_UNDER_ATTACK = 25;
const REMEMBERED = { entries: 50000, ms: 24 * 60 * 60 * 1000 };

function pauseAfter(failures) {
  if (failures < FREE_GUESSES) return 0;
  const doublings = (failures - FREE_GUESSES) / GUESSES_PER_DOUBLING;
  return Math.min(LONGEST_PAUSE_MS, FIRST_PAUSE_MS * 2 ** doublings);
}

/**
 * Returns `attempt(email, caller, check)`, which runs the password `check` once that caller's pause
 * for that account is over, and resolves to its truthy or falsy result. Pauses grow with the
 * caller's own failures, so a stranger's guesses elsewhere never hold up the owner's first try.
 */
export function createGuessPacer() {
  const guessers = new LruMap(REMEMBERED.entries, REMEMBERED.ms);
  const failuresByAccount = new LruMap(REMEMBERED.entries, REMEMBERED.ms);

  function countFailure(email, guesser) {
    const account = failuresByAccount.get(email) ?? { failures: 0 };
    if (account.failures++ === 0) failuresByAccount.set(email, account);
    const headStart = account.failures > FAILURES_PER_ACCOUNT ? HEAD_START_UNDER_ATTACK : 0;
    guesser.nextTryAt = Date.now() + pauseAfter(++guesser.failures + headStart);
  }

  return function attempt(email, caller, check) {
    const key = `${caller} ${email}`;
    const guesser = guessers.get(key) ?? { failures: 0, nextTryAt: 0, inTurn: pLimit(1) };
    guessers.set(key, guesser);
    const latestStart = Date.now() + LONGEST_HOLD_MS;
    // One at a time, so that a burst of guesses gains nothing.
    return guesser.inTurn(async () => {
      const pause = guesser.nextTryAt - Date.now();
      if (pause > 0 && guesser.nextTryAt > latestStart) throw tooManyAttempts(pause);
      if (pause > 0) await sleep(pause);
      const result = await check();
      if (result) guesser.failures = 0;
      else countFailure(email, guesser);
      return result;
    });
  };
}
