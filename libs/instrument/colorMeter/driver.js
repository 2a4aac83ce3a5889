import { isReading } from '../gating.js';
import { InstrumentProblem } from '../problem.js';
import { openChannel, SHORT_REPLY_MS } from './channel.js';
import {
  CALIBRATE_WHITE,
  CALIBRATION_STATE,
  confirmsCalibration,
  decodeCalibrationState,
  decodeInformation,
  decodeSpectrum,
  GATT,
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
/** How long after its time limit a measure reply may still turn up. */
const OVERDUE_MS = 10000;

const NAME_PREFIX = 'CM';

const modelNamed = (name) => (/pro/i.test(name ?? '') ? 'pro' : 'standard');

const recognize = (name) =>
  name?.startsWith(NAME_PREFIX) ? { serial: name, model: modelNamed(name) } : null;

function open(transport, advertised, { onButton, onDropped, onCalibrationReport, onLost }) {
  const channel = openChannel(transport, advertised.id, { onUnasked, onLost });
  let measureCount = 0;
  let unansweredAt = -Infinity;
  let awaitsSpareReply = false;
  let stateAttemptsLeft = STATE_ATTEMPTS;

  // The clock can also be set back.
  const isReplyOverdue = () => Math.abs(Date.now() - unansweredAt) < OVERDUE_MS;

  function onUnasked(command, frame) {
    if (command === CALIBRATION_STATE) onCalibrationReport(decodeCalibrationState(frame));
    if (command !== MEASURE || awaitsSpareReply) return;
    if (!isReplyOverdue()) return onButton();
    // A late reply and a press look alike.
    unansweredAt = -Infinity;
    onDropped();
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
    unansweredAt = frame ? -Infinity : Date.now();
    if (!frame) throw new InstrumentProblem('no-answer');
  }

  async function measure() {
    // Replies carry no counter, so a late one would pass for ours and we would read the earlier
    // sample. Let a spare measurement absorb it, and let the instrument fall silent.
    if (isReplyOverdue()) {
      await requestMeasurement();
      awaitsSpareReply = true;
      await channel.pause(SHORT_REPLY_MS);
      awaitsSpareReply = false;
    }
    await requestMeasurement();
  }

  async function readSpectrum() {
    let heardAnything = false;
    for (let attempt = 0; attempt < READ_ATTEMPTS; attempt++) {
      if (attempt > 0) await channel.pause(REREAD_PAUSE_MS);
      const { frame, heard } = await channel.request(READ_SPECTRUM);
      const values = frame && decodeSpectrum(frame);
      if (isReading(values)) return values;
      heardAnything ||= heard;
    }
    throw new InstrumentProblem(heardAnything ? 'invalid-reading' : 'no-answer');
  }

  const { readBattery, close } = channel;
  return { connect, askCalibration, calibrate, measure, readSpectrum, readBattery, close };
}

/** The driver for the CHNSpec ColorMeter family. drivers.js describes the interface. */
export const colorMeter = {
  id: 'colorMeter',
  namePrefix: NAME_PREFIX,
  services: [GATT.service],
  recognize,
  open
};
