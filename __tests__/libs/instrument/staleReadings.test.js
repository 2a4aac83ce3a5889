import {
  BLUE,
  CODE,
  finish,
  createDemoRig,
  runOnFakeClock,
  ORANGE,
  pass,
  READY_FRAME,
  readyRig,
  silence,
  STANDARD,
  withBand
} from './rig.js';

runOnFakeClock();

describe('an earlier sample is not taken for the new one', () => {
  async function rigMovedToBlue() {
    const rig = await readyRig();
    await rig.scan();
    rig.readings.length = 0;
    rig.panel.set({ sampleCode: 'CC13' });
    return rig;
  }

  test('when its spectrum arrives again during the measurement', async () => {
    const { session, wire, readings } = await rigMovedToBlue();
    const scanning = session.scan();
    await pass(200);
    wire.notify(withBand(50));
    await finish(scanning);
    expect(readings).toMatchObject([{ reflectance: BLUE }]);
  });

  test('when a measure reply begins before the command and ends after it', async () => {
    const { session, wire, readings } = await rigMovedToBlue();
    const scanning = session.scan();
    await pass(100);
    expect(wire.count(CODE.measure)).toBe(1);
    wire.notify(READY_FRAME.slice(0, 5));
    await pass(30);
    expect(wire.count(CODE.measure)).toBe(2);
    wire.notify(READY_FRAME.slice(5));
    await pass(200);
    expect(wire.count(CODE.read)).toBe(1);
    await finish(scanning);
    expect(readings).toMatchObject([{ reflectance: BLUE }]);
  });

  test('when the reply to a scan that timed out arrives during the next', async () => {
    const { wire, readings, scan } = await rigMovedToBlue();
    wire.on[CODE.measure] = silence;
    await scan();
    wire.on[CODE.measure] = (forward) => {
      wire.on[CODE.measure] = () => setTimeout(wire.notify, 2000, READY_FRAME);
      wire.notify(READY_FRAME);
      setTimeout(forward, 1000);
    };
    await scan();
    await pass(10000);
    expect(readings).toMatchObject([{ reflectance: BLUE }]);
  });

  test.each([250, 650, 750])('when it is announced %i ms into connecting', async (moment) => {
    const { session, state, wire, panel, readings } = await rigMovedToBlue();
    panel.disconnect();
    session.connect(STANDARD);
    await pass(moment);
    wire.notify(READY_FRAME);
    expect(state()).toMatchObject({ connection: 'connecting', problem: null });
    await pass(10000);
    expect(state()).toMatchObject({ calibrated: true, problem: null });
    expect(readings).toEqual([]);
  });
});

describe("the instrument's button", () => {
  test('scans once, without measuring again', async () => {
    const { wire, panel, readings } = await readyRig();
    panel.pressButton();
    wire.notify(READY_FRAME);
    await pass(5000);
    expect(readings).toMatchObject([{ reflectance: ORANGE }]);
    expect(wire.count(CODE.measure)).toBe(0);
  });

  test('is gated like a tap on Scan', async () => {
    const { state, panel, readings, pair } = createDemoRig();
    await pair();
    panel.pressButton();
    await pass(5000);
    expect(state().problem).toBe('needs-calibration');
    expect(readings).toEqual([]);
  });

  test('is heard after the start of a frame that never ended', async () => {
    const { wire, panel, readings } = await readyRig();
    wire.notify(withBand(50).slice(0, 20));
    await pass(1000);
    panel.pressButton();
    await pass(1000);
    expect(readings).toHaveLength(1);
  });

  test('is not mistaken in a damaged frame', async () => {
    const { wire } = await readyRig();
    wire.notify(READY_FRAME.slice().fill(0, 9));
    await pass(5000);
    expect(wire.count(CODE.read)).toBe(0);
  });
});
