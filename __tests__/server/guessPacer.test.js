import { createGuessPacer } from '../../server/auth/guessPacer.js';

jest.mock('node:timers/promises', () => ({
  setTimeout: async (ms) => jest.advanceTimersByTime(ms)
}));

const OWNER = 'owner@example.com';
const DAY_MS = 24 * 60 * 60 * 1000;
let attempt;
beforeEach(() => {
  jest.useFakeTimers();
  attempt = createGuessPacer();
});
afterEach(() => jest.useRealTimers());

const guess = (caller) => attempt(OWNER, caller, async () => false);
const signIn = (caller) => attempt(OWNER, caller, async () => true);

async function timed(work) {
  const started = Date.now();
  return { result: await work(), ms: Date.now() - started };
}

/** How many guesses are checked while each caller tries once a minute. */
async function guessFor(ms, callers) {
  let checked = 0;
  for (const end = Date.now() + ms; Date.now() < end; jest.advanceTimersByTime(60000)) {
    const outcomes = await Promise.allSettled(callers.map(guess));
    checked += outcomes.filter(({ status }) => status === 'fulfilled').length;
  }
  return checked;
}

test('a few slips cost no time', async () => {
  for (let slip = 0; slip < 4; slip++) await guess('office');
  expect(await timed(() => signIn('office'))).toEqual({ result: true, ms: 0 });
});

test('after ten wrong passwords the owner gets in, from the same address too', async () => {
  for (let count = 0; count < 10; count++) await guess('office');
  const { result, ms } = await timed(() => signIn('office'));
  expect(result).toBe(true);
  expect(ms).toBeLessThan(5000);
});

test('a guesser who never stops gets under 150 tries in a day, and delays nobody else', async () => {
  expect(await guessFor(DAY_MS, ['stranger'])).toBeLessThan(150);
  await expect(guess('stranger').then(() => guess('stranger'))).rejects.toThrow('Too many');
  expect(await timed(() => signIn('office'))).toEqual({ result: true, ms: 0 });
});

test('once many addresses guess, each new one gets a single try before it must wait', async () => {
  for (let count = 0; count < 100; count++) await guess(`stranger ${count}`);
  await guess('another');
  await expect(guess('another')).rejects.toThrow('Try again in 3 minutes');
  expect(await timed(() => signIn('office'))).toEqual({ result: true, ms: 0 });
});
