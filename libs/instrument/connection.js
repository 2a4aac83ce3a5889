import { couldBeCap, learnCapSpectrum } from './cap.js';
import { driverFor } from './drivers.js';
import { areBitIdentical, calibrationTimeLeft, isCalibrated, roundReflectance } from './gating.js';
import { InstrumentProblem } from './problem.js';
import { createSampler } from './sampler.js';

/** Timers stand still while a phone sleeps, so the clock is read at least this often. */
const CLOCK_CHECK_MS = 60000;

/**
 * One connection to one instrument, with its calibration and the gate before each reading. Once
 * set up, and until closed, it reports `onChange({ device, calibrated })`.
 */
export function openConnection({ transport, source, target, memory, ...listeners }) {
  const { onChange, onButton, onDropped, onLost } = listeners;
  const driver = driverFor(target);
  const instrument = driver.open(transport, target, {
    onButton: notePress,
    onCalibrationReport: noteReport,
    onDropped,
    onLost
  });
  const sampler = createSampler(instrument);
  let device = null;
  let report = 'unreported';
  let believesReports = true;
  let lastValues = null;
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

  function notePress() {
    // The button's frame also arrives unprompted just after connecting.
    if (!device) return;
    sampler.noteMeasurement();
    onButton();
  }

  function noteReport(latest) {
    if (!believesReports) return;
    // Silence does not take back a demand for calibration.
    if (latest !== 'unreported' || report !== 'needed') report = latest;
    publish();
  }

  const askCalibration = async () => (believesReports ? instrument.askCalibration() : 'unreported');

  async function setUp() {
    const identity = await instrument.connect();
    noteReport(await askCalibration());
    const batteryPct = await instrument.readBattery();
    const known = (await memory.findBySerial(identity.serial)) ?? {};
    const { lastCalibratedAt = null, capSpectrum = null, spoiledByCap = false } = known;
    const calibration = { lastCalibratedAt, capSpectrum, spoiledByCap };
    update({ id: target.id, driver: driver.id, ...identity, ...calibration, batteryPct, source });
  }

  async function calibrate() {
    // An attempt that is cut short may still have replaced the instrument's white reference.
    memory.remember({ ...device, lastCalibratedAt: null });
    if (!(await instrument.calibrate())) {
      report = await askCalibration();
      update({ lastCalibratedAt: report === 'valid' ? device.lastCalibratedAt : null });
      throw new InstrumentProblem('calibration-failed');
    }
    const lastCalibratedAt = new Date().toISOString();
    const capSpectrum = (await learnCapSpectrum(instrument)) ?? device.capSpectrum;
    const answer = await askCalibration();
    // An instrument that asks for a calibration right after one would never let anyone scan.
    if (answer === 'needed') believesReports = false;
    report = believesReports ? answer : 'unreported';
    update({ lastCalibratedAt, capSpectrum, spoiledByCap: false });
  }

  function requireCalibrated() {
    if (!calibrated()) throw new InstrumentProblem('needs-calibration');
  }

  function requireUncapped(values) {
    const fixed = [device.capSpectrum, lastValues].some((other) => areBitIdentical(values, other));
    lastValues = values;
    // Until this app has calibrated an instrument, it cannot tell its cap from a white sample.
    const isDoubtful = !device.capSpectrum && !device.lastCalibratedAt && couldBeCap(values);
    if (!fixed && !isDoubtful) return;
    update({ spoiledByCap: true });
    throw new InstrumentProblem(fixed ? 'cap-on' : 'needs-calibration');
  }

  async function refreshBattery() {
    const batteryPct = await instrument.readBattery();
    if (batteryPct !== null && batteryPct !== device.batteryPct) update({ batteryPct });
  }

  /**
   * Fetches what the instrument's own button measured, or else measures. Resolves to the `reading`,
   * and how many earlier ones were `lost` under it.
   */
  async function takeReading() {
    noteReport(await askCalibration());
    requireCalibrated();
    if (!sampler.isWaiting()) await sampler.measure();
    const { values, takenAt, lost } = await sampler.fetch();
    requireUncapped(values);
    requireCalibrated();
    refreshBattery();
    const reading = {
      reflectance: roundReflectance(values),
      origin: source === 'demo' ? 'demo' : 'measured',
      deviceId: device.id,
      takenAt,
      instrumentSerial: device.serial,
      instrumentModel: device.model
    };
    return { reading, lost };
  }

  function close() {
    closed = true;
    clearTimeout(clockTimer);
    instrument.close();
  }

  return {
    setUp,
    calibrate,
    takeReading,
    hasPressWaiting: () => !closed && sampler.isWaiting(),
    /** Returns how many presses were waiting. */
    dropPresses: () => sampler.release().length,
    recheckClock: publish,
    close
  };
}
