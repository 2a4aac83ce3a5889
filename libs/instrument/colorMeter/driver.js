import { acceptReflectance } from '../gating.js';
import { InstrumentProblem } from '../problem.js';
import { openChannel, SHORT_REPLY_MS } from './channel.js';
import {
  CALIBRATE_WHITE,
  CALIBRATION_STATE,
  confirmsCalibration,
  decodeCalibrationState,
  decodeInformation,
  decodeSpectrum,
  INFORMATION,
  MEASURE,
  READ_SPECTRUM
} from './protocol.js';

/** Time for notifications to start, and for the instrument to announce its old reading. */
const GREETING_MS = 500;
const READ_ATTEMPTS = 3;
const REREAD_PAUSE_MS = 200;
/** Each unanswered state command costs 3 s, so a model that lacks it is not asked for ever. */
const STATE_ATTEMPTS = 2;

const modelNamed = (name) => (/pro/i.test(name ?? '') ? 'pro' : 'standard');

const recognize = (name) =>
  name?.startsWith('CM') ? { serial: name, model: modelNamed(name) } : null;

function open(transport, advertised, { onButton, onCalibrationReport, onLost }) {
  const channel = openChannel(transport, advertised.id, { onUnasked, onLost });
  let measureCount = 0;
  let measureReplyOverdue = false;
  let stateAttemptsLeft = STATE_ATTEMPTS;

  function onUnasked(command, frame) {
    if (command === CALIBRATION_STATE) onCalibrationReport(decodeCalibrationState(frame));
    if (command !== MEASURE) return;
    if (measureReplyOverdue) measureReplyOverdue = false;
    else onButton();
  }

  async function connect() {
    await channel.connect();
    await channel.pause(GREETING_MS);
    const { frame } = await channel.request(INFORMATION);
    const { model, serial, firmware = null } = frame ? decodeInformation(frame) : {};
    return {
      model: advertised.model === 'pro' ? 'pro' : modelNamed(model),
      serial: serial ?? advertised.serial,
      firmware
    };
  }

  async function askCalibration() {
    if (stateAttemptsLeft === 0) return 'unreported';
    const { frame } = await channel.request(CALIBRATION_STATE);
    stateAttemptsLeft = frame ? Infinity : stateAttemptsLeft - 1;
    return frame ? decodeCalibrationState(frame) : 'unreported';
  }

  async function calibrate() {
    const { frame } = await channel.request(CALIBRATE_WHITE);
    return frame !== null && confirmsCalibration(frame);
  }

  async function requestMeasurement() {
    measureCount += 1;
    const { frame } = await channel.request(MEASURE, measureCount);
    measureReplyOverdue = !frame;
    if (!frame) throw new InstrumentProblem('no-answer');
  }

  async function measure() {
    // Replies carry no counter, so a late one would pass for ours and we would read the earlier
    // sample. Let a spare measurement absorb it, and let the instrument fall silent.
    if (measureReplyOverdue) {
      await requestMeasurement();
      await channel.pause(SHORT_REPLY_MS);
    }
    await requestMeasurement();
  }

  async function readReflectance() {
    let heardAnything = false;
    for (let attempt = 0; attempt < READ_ATTEMPTS; attempt++) {
      if (attempt > 0) await channel.pause(REREAD_PAUSE_MS);
      const { frame, heard } = await channel.request(READ_SPECTRUM);
      const reflectance = frame && acceptReflectance(decodeSpectrum(frame));
      if (reflectance) return reflectance;
      heardAnything ||= heard;
    }
    throw new InstrumentProblem(heardAnything ? 'invalid-reading' : 'no-answer');
  }

  const { readBattery, close } = channel;
  return { connect, askCalibration, calibrate, measure, readReflectance, readBattery, close };
}

/** The driver for the CHNSpec ColorMeter family. drivers.js describes the interface. */
export const colorMeter = { recognize, open };
