import { colorMeter } from './colorMeter/driver.js';

/**
 * A driver is `{ recognize, open }`. `recognize(advertisedName)` gives `{ serial, model }` or null.
 * `open(transport, { id, serial, model }, { onButton, onCalibrationReport, onLost })` gives an
 * instrument, whose async methods reject only with an InstrumentProblem:
 *
 * - `connect()` → `{ model, serial, firmware }`
 * - `askCalibration()` → 'valid', 'needed' or 'unreported'
 * - `calibrate()` → whether the instrument confirmed it
 * - `measure()` resolves once a new reading is ready
 * - `readReflectance()` → that reading, passed by `acceptReflectance`
 * - `readBattery()` → percent or null
 * - `close()`, which is synchronous and ends the calls under way
 */
const DRIVERS = [colorMeter];

/** `{ serial, model }` if an advertised name is an instrument's, else null. */
export const recognize = (name) =>
  DRIVERS.map((driver) => driver.recognize(name)).find(Boolean) ?? null;

/** A remembered serial is the instrument's own, which need not be the name it advertised. */
export const driverFor = ({ serial }) =>
  DRIVERS.find((driver) => driver.recognize(serial)) ?? DRIVERS[0];
