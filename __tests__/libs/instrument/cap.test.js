import { stateReply } from '../../../libs/instrument/demo/replies.js';
import {
  CODE,
  createDemoRig,
  finish,
  ORANGE,
  pass,
  readyRig,
  runOnFakeClock,
  silence,
  spectrumFrame,
  STANDARD,
  withBand
} from './rig.js';

runOnFakeClock();

test('a calibration asks for the cap to come off, until the next scan', async () => {
  const { state, scan } = await readyRig();
  expect(state()).toMatchObject({ calibrated: true, capIsOn: true, problem: null });
  await scan();
  expect(state().capIsOn).toBe(false);
});

test.each([
  ['Scan', ({ scan }) => scan()],
  ["the instrument's button", ({ panel }) => panel.pressButton()]
])('%s with the cap left on gives no scan, and demands a calibration', async (_, trigger) => {
  const rig = await readyRig();
  const { session, state, panel, readings, scan } = rig;
  panel.set({ capLeftOn: true });
  trigger(rig);
  await pass(2000);
  expect(state()).toMatchObject({ calibrated: false, problem: 'cap-on' });

  panel.set({ capLeftOn: false });
  await scan();
  expect(state().problem).toBe('needs-calibration');
  await finish(session.calibrate());
  await scan();
  expect(readings).toMatchObject([{ reflectance: ORANGE }]);
});

test('the cap spectrum and the demand outlast a connection, though the instrument says "valid"', async () => {
  const { session, state, panel, readings, scan } = await readyRig();
  async function reconnect() {
    panel.disconnect();
    await finish(session.connect(STANDARD));
  }
  await reconnect();
  panel.set({ capLeftOn: true });
  await scan();
  await reconnect();
  expect(state()).toMatchObject({ connection: 'connected', calibrated: false });
  expect(readings).toEqual([]);
});

test('an instrument calibrated elsewhere gives colors, but no white that may be its cap', async () => {
  const { session, state, panel, wire, readings, pair, scan } = createDemoRig();
  wire.answer(CODE.state, stateReply(true));
  await pair();
  await scan();
  panel.set({ capLeftOn: true });
  await scan();
  expect(readings).toMatchObject([{ reflectance: ORANGE }]);
  expect(state()).toMatchObject({ calibrated: false, problem: 'needs-calibration' });

  await finish(session.calibrate());
  panel.set({ capLeftOn: false });
  wire.answer(CODE.read, spectrumFrame(new Array(31).fill(90)));
  await scan();
  expect(readings).toHaveLength(2);
});

test('a reading that is bit-identical to the one before is no scan', async () => {
  const { state, wire, readings, scan } = await readyRig();
  wire.answer(CODE.read, withBand(50));
  await scan();
  await scan();
  expect(readings).toHaveLength(1);
  expect(state()).toMatchObject({ calibrated: false, problem: 'cap-on' });
});

test('the noiseless demo passes that rule, and still gives the same six decimals', async () => {
  const { readings, scan } = await readyRig();
  for (let count = 0; count < 70; count++) await scan();
  expect(readings.map(({ reflectance }) => reflectance)).toEqual(new Array(70).fill(ORANGE));
});

test('two readings of the tile that differ are no cap spectrum', async () => {
  const { wire, readings, getReady, scan } = createDemoRig();
  const percents = [50, 50.01, 50];
  wire.on[CODE.read] = () => setTimeout(wire.notify, 10, withBand(percents.shift()));
  await getReady();
  await scan();
  expect(readings).toHaveLength(1);
});

test('an instrument that will not measure its tile is still calibrated', async () => {
  const { state, wire, getReady } = createDemoRig();
  wire.on[CODE.measure] = silence;
  await getReady();
  expect(state()).toMatchObject({ calibrated: true, problem: null });
});

test('nothing is measured on connecting, or after a calibration that failed', async () => {
  const { wire, getReady } = createDemoRig();
  wire.on[CODE.calibrate] = silence;
  await getReady();
  expect(wire.count(CODE.measure)).toBe(0);
});
