import { PHONE } from '../../../libs/database/connection.js';
import { addJob, JobType } from '../../../libs/database/jobs.js';
import { createQueue } from '../../../libs/queue/runner.js';
import { openFreshPhone, rowCount } from '../../support/native/phone.js';

let queue;
let runs;
const never = () => new Promise(() => {});
const fail = () => Promise.reject(new Error('No'));
const refuse = () => Promise.reject(new Error('Refused'));
const isRefusal = ({ message }) => message === 'Refused';
const refusals = {
  [JobType.uploadPhoto]: { isRefusal, retriesRefusals: true },
  [JobType.downloadLibrary]: { isRefusal }
};
const add = (subject, userId = 'me', type = JobType.uploadPhoto) =>
  addJob({ userId, type, subject });

/** `behaviors` maps a subject to what its job does; any other succeeds. */
async function startQueue(behaviors = {}) {
  const run = async ({ subject }) => {
    runs.push(subject);
    await behaviors[subject]?.();
  };
  const handlers = Object.fromEntries(
    Object.values(JobType).map((type) => [type, { run, ...refusals[type] }])
  );
  queue = createQueue({ handlers, signedInUserId: () => 'me', onChange() {}, onDone() {} });
  await queue.advance();
  await jest.advanceTimersByTimeAsync(10);
}

beforeEach(async () => {
  await openFreshPhone();
  jest.useFakeTimers();
  runs = [];
});
afterEach(() => {
  queue.stop();
  jest.useRealTimers();
});

test('a failing job backs off 2, 4 and 8 seconds, and waking skips the wait', async () => {
  await add('bad');
  await startQueue({ bad: fail });
  const counts = [];
  for (const seconds of [1, 1, 3, 1, 7, 1]) {
    await jest.advanceTimersByTimeAsync(1000 * seconds);
    counts.push(runs.length);
  }
  expect(counts).toEqual([1, 2, 2, 3, 3, 4]);
  await queue.wake();
  expect(runs).toHaveLength(5);
});

test('a refused photo waits 1 and then 2 hours, even if woken, and a refused download for ever', async () => {
  await add('photo');
  await add('library', PHONE, JobType.downloadLibrary);
  await startQueue({ photo: refuse, library: refuse });
  const counts = [];
  for (const minutes of [59, 2, 118, 2]) {
    await queue.wake();
    await jest.advanceTimersByTimeAsync(60000 * minutes);
    counts.push(runs.filter((subject) => subject === 'photo').length);
  }
  expect(counts).toEqual([1, 2, 2, 3]);
  expect(runs).toHaveLength(4);
});

test('failing and hanging jobs do not hold up the others', async () => {
  for (const subject of ['hangs', 'bad1', 'bad2', 'bad3', 'good']) await add(subject);
  await startQueue({ hangs: never, bad1: fail, bad2: fail, bad3: fail });
  expect(runs).toContain('good');
  expect(rowCount('jobs')).toBe(4);
});

test('a job that was running when the app died runs again after the restart', async () => {
  await add('photo');
  await startQueue({ photo: never });
  queue.stop();
  await startQueue();
  expect([runs, rowCount('jobs')]).toEqual([['photo', 'photo'], 0]);
});

test('a job waits for the running one that it replaced', async () => {
  let finish;
  await add('photo');
  await startQueue({ photo: () => new Promise((resolve) => (finish = resolve)) });
  await add('photo', 'me', JobType.deletePhoto);
  await queue.advance();
  expect(runs).toHaveLength(1);
  finish();
  await jest.advanceTimersByTimeAsync(10);
  expect(runs).toHaveLength(2);
});

test('only an account deletion runs for a user who is signed out or being deleted', async () => {
  await add('library', PHONE);
  await add('their photo', 'other');
  await add('their account', 'other', JobType.deleteAccount);
  await add('my photo');
  await add('my account', 'me', JobType.deleteAccount);
  await startQueue({ 'my account': never });
  expect(runs).toEqual(['library', 'their account', 'my account']);
});
