import { driverFor } from './drivers.js';
import { calibrationTimeLeft, isCalibrated } from './gating.js';
import { InstrumentProblem } from './problem.js';

/** Timers stand still while a phone sleeps, so the clock is read at least this often. */
const CLOCK_CHECK_MS = 60000;

/**
 * One connection to one instrument, with its calibration and the gate before each reading. Once
 * set up, and until closed, it reports `onChange({ device, calibrated })`.
 */
export function openConnection({ transport, source, target, memory, onChange, onButton, onLost }) {
  const instrument = driverFor(target).open(transport, target, {
    onButton,
    onCalibrationReport: noteReport,
    onLost
  });
  let device = null;
  let report = 'unreported';
  let clockTimer;
  let closed = false;

  const calibrated = () => isCalibrated({ ...device, report }, Date.now());

  function publish() {
    clearTimeout(clockTimer);
    if (closed || !device) return;
    const timeLeft = calibrationTimeLeft(device.lastCalibratedAt, Date.now());
    if (report === 'unreported' && timeLeft > 0) {
      clockTimer = setTimeout(publish, Math.min(timeLeft, CLOCK_CHECK_MS));
    }
    onChange({ device, calibrated: calibrated() });
  }

  function update(changes) {
    if (closed) return;
    device = { ...device, ...changes };
    memory.remember(device);
    publish();
  }

  function noteReport(latest) {
    // Silence does not take back a demand for calibration.
    if (latest !== 'unreported' || report !== 'needed') report = latest;
    publish();
  }

  async function setUp() {
    const identity = await instrument.connect();
    noteReport(await instrument.askCalibration());
    const batteryPct = await instrument.readBattery();
    const known = await memory.findBySerial(identity.serial);
    const lastCalibratedAt = known?.lastCalibratedAt ?? null;
    update({ id: target.id, ...identity, lastCalibratedAt, batteryPct, source });
  }

  async function calibrate() {
    // An attempt that is cut short may still have replaced the instrument's white reference.
    memory.remember({ ...device, lastCalibratedAt: null });
    const confirmed = await instrument.calibrate();
    const finishedAt = new Date().toISOString();
    report = await instrument.askCalibration();
    if (confirmed && report !== 'needed') return update({ lastCalibratedAt: finishedAt });
    update({ lastCalibratedAt: report === 'valid' ? device.lastCalibratedAt : null });
    throw new InstrumentProblem('calibration-failed');
  }

  function requireCalibrated() {
    if (!calibrated()) throw new InstrumentProblem('needs-calibration');
  }

  async function refreshBattery() {
    const batteryPct = await instrument.readBattery().catch(() => null);
    if (batteryPct !== null && batteryPct !== device.batteryPct) update({ batteryPct });
  }

  /** With `alreadyMeasured`, fetches the reading that the instrument's own button took. */
  async function takeReading({ alreadyMeasured }) {
    const takenAt = new Date().toISOString();
    noteReport(await instrument.askCalibration());
    requireCalibrated();
    if (!alreadyMeasured) await instrument.measure();
    const reflectance = await instrument.readReflectance();
    requireCalibrated();
    refreshBattery();
    const origin = source === 'demo' ? 'demo' : 'measured';
    return { reflectance, deviceId: device.id, takenAt, origin };
  }

  function close() {
    closed = true;
    clearTimeout(clockTimer);
    instrument.close();
  }

  return { setUp, calibrate, takeReading, recheckClock: publish, close };
}
