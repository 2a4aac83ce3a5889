import pLimit from 'p-limit';
import { PHONE } from '../database/connection.js';
import {
  isBeingDeleted,
  JobType,
  listJobs,
  makeJobsDue,
  recordFailure,
  removeJob
} from '../database/jobs.js';

const MAX_RUNNING = 3;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60 * 1000;

/** The wait in ms before the next try, after `attempts` earlier failures. */
const retryDelay = (attempts) => Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** attempts);

/**
 * Works through the jobs table. `handlers[type]` is `{ run(job, onProgress), isRefusal?(error) }`;
 * a run may be repeated after a crash, so it must be safe to repeat. `onChange` gets the jobs,
 * `onProgress(job, 0–1)` the progress of a running one, and `onDone(job)` each one that succeeded.
 */
export function createQueue({ handlers, signedInUserId, onChange, onProgress, onDone }) {
  // Choosing jobs and recording results take turns, so a finished job is never started again.
  const inTurn = pLimit(1);
  const runningSubjects = new Set();
  let timer;
  let stopped = false;

  function mayRun(job, jobs) {
    if (job.refused || runningSubjects.has(job.subject)) return false;
    if (job.type === JobType.deleteAccount || job.userId === PHONE) return true;
    return job.userId === signedInUserId() && !isBeingDeleted(jobs, job.userId);
  }

  async function attempt(job) {
    const { run, isRefusal } = handlers[job.type];
    try {
      await run(job, (fraction) => onProgress(job, fraction));
      await onDone(job);
      await removeJob(job.id);
    } catch (error) {
      await recordFailure(job.id, {
        runAt: Date.now() + retryDelay(job.attempts),
        error: error.message,
        refused: isRefusal?.(error) ?? false
      });
    }
  }

  function start(job) {
    runningSubjects.add(job.subject);
    const release = (wait) =>
      inTurn(() => {
        runningSubjects.delete(job.subject);
        advanceIn(wait);
      });
    // If even the failure cannot be recorded, the job stays due: pause before it runs again.
    attempt(job).then(
      () => release(0),
      () => release(LONGEST_RETRY_MS)
    );
  }

  function advanceIn(ms) {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(advance, Math.min(ms, LONGEST_RETRY_MS));
  }

  /** Starts whatever is due. Call it after adding a job. */
  const advance = () =>
    inTurn(async () => {
      const jobs = await listJobs();
      if (stopped) return;
      for (const job of jobs) {
        if (!mayRun(job, jobs)) continue;
        if (job.runAt > Date.now()) {
          advanceIn(job.runAt - Date.now());
          break;
        }
        if (runningSubjects.size < MAX_RUNNING || job.type === JobType.deleteAccount) start(job);
      }
      onChange(jobs.map((job) => ({ ...job, running: runningSubjects.has(job.subject) })));
    }).catch(() => advanceIn(FIRST_RETRY_MS));

  return {
    advance,
    /** Retries now, whatever the backoff says. */
    wake: () => makeJobsDue().then(advance, advance),
    stop() {
      stopped = true;
      clearTimeout(timer);
    }
  };
}
