import { reportError } from '../errors/reportError.js';
import { InstrumentProblem } from './problem.js';

/**
 * Calibrating and scanning, one at a time, on the connection that `current()` gives. Keeps the
 * store's `activity`, and puts each outcome there.
 */
export function createActivities({ getState, setState }, current, onReading) {
  let underWay = null;

  /** `work(connection, isWanted)` resolves to changes for the store. */
  async function perform(activity, work) {
    if (getState().activity !== 'idle') return;
    if (getState().connection !== 'connected') return setState({ problem: 'disconnected' });
    const connection = current();
    const attempt = {};
    const isWanted = () => underWay === attempt;
    underWay = attempt;
    setState({ activity, problem: null, capIsOn: false });
    const outcome = await work(connection, isWanted).catch((error) => {
      if (error instanceof InstrumentProblem) return { problem: error.code };
      reportError(error, `While ${activity}`);
      return { problem: 'reading-dropped' };
    });
    const pressesDropped = connection.dropPresses() > 0;
    // A closed connection has had its say.
    if (!isWanted() || current() !== connection) return setState({ activity: 'idle' });
    setState({
      activity: 'idle',
      ...(pressesDropped && { problem: 'reading-dropped' }),
      ...outcome
    });
  }

  async function calibrate(connection) {
    await connection.calibrate();
    return { capIsOn: true };
  }

  async function scan(connection, isWanted) {
    let lostReadings = 0;
    do {
      const { reading, lost } = await connection.takeReading();
      if (!isWanted()) break;
      lostReadings += lost;
      await onReading(reading);
      // The button may have been pressed for the next sample while this one was being stored.
    } while (isWanted() && connection.hasPressWaiting());
    return lostReadings > 0 ? { problem: 'readings-lost', lostReadings } : {};
  }

  return {
    calibrate: () => perform('calibrating', calibrate),
    scan: () => perform('scanning', scan),
    /** Forgets the last problem, and has whatever is under way end with no reading and no message. */
    abandon() {
      underWay = null;
      setState({ problem: null });
    }
  };
}
