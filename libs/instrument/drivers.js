import { colorMeter } from './colorMeter/driver.js';

/**
 * A driver is `{ id, namePrefix, services, recognize, open }`. Its `id` is stored with a remembered
 * instrument, and a browser's chooser needs `namePrefix` and the UUIDs in `services`.
 * `recognize(advertisedName)` gives `{ serial, model }` or null.
 * `open(transport, { id, serial, model }, { onButton, onDropped, onCalibrationReport, onLost })`
 * gives an instrument, whose async methods reject only with an InstrumentProblem:
 *
 * - `connect()` → `{ model, serial, firmware }`
 * - `askCalibration()` → 'valid', 'needed' or 'unreported'
 * - `calibrate()` → whether the instrument confirmed it
 * - `measure()` resolves once a new reading is ready
 * - `readSpectrum()` → that reading's fractions, unrounded, which pass `isReading`
 * - `readBattery()` → percent or null
 * - `close()`, which is synchronous and ends the calls under way
 *
 * It calls `onDropped` for a reading that may be the button's but cannot be trusted to be.
 */
export const DRIVERS = [colorMeter];

/** `{ driver, serial, model }` if an advertised name is an instrument's, else null. */
export function recognize(name) {
  const driver = DRIVERS.find((candidate) => candidate.recognize(name));
  return driver ? { driver: driver.id, ...driver.recognize(name) } : null;
}

/** An instrument that was remembered without a driver's id is a ColorMeter. */
export const driverFor = ({ driver = colorMeter.id }) => DRIVERS.find(({ id }) => id === driver);
