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
    await pass(300);
    wire.notify(withBand(50));
    await finish(scanning);
    expect(readings).toMatchObject([{ reflectance: BLUE }]);
  });

  test('when a measure reply begins before the command and ends after it', async () => {
    const { session, wire, readings } = await rigMovedToBlue();
    const scanning = session.scan();
    await pass(200);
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

  test('works 20 s after a scan went unanswered', async () => {
    const { wire, panel, readings, scan } = await readyRig();
    wire.on[CODE.measure] = silence;
    await scan();
    await pass(20000);
    panel.pressButton();
    await pass(1000);
    expect(readings).toHaveLength(1);
  });

  test('is reported as dropped while it could be the late reply to a scan', async () => {
    const { state, wire, panel, readings, scan } = await readyRig();
    wire.on[CODE.measure] = silence;
    await scan();
    panel.pressButton();
    await pass(1000);
    expect(state().problem).toBe('reading-dropped');
    expect(readings).toEqual([]);
  });

  test('pressed three times while timers stand still, gives the last and counts the rest', async () => {
    const { state, panel, readings } = await readyRig();
    for (const sampleCode of ['CC07', 'CC01', 'CC13']) {
      jest.setSystemTime(Date.now() + 30000);
      panel.set({ sampleCode });
      panel.pressButton();
    }
    const takenAt = new Date().toISOString();
    jest.setSystemTime(Date.now() + 30000);
    await pass(2000);
    expect(readings).toMatchObject([{ reflectance: BLUE, takenAt }]);
    expect(state()).toMatchObject({ problem: 'readings-lost', lostReadings: 2 });
  });

  test('pressed again at any moment gives each sample its own time, or says that one was lost', async () => {
    const onReading = () => new Promise((resolve) => setTimeout(resolve, 200));
    const counts = new Set();
    for (let moment = 5; moment < 600; moment += 10) {
      const { state, panel, readings } = await readyRig({ onReading });
      const first = { reflectance: ORANGE, takenAt: new Date().toISOString() };
      panel.pressButton();
      await pass(moment);
      panel.set({ sampleCode: 'CC13' });
      const second = { reflectance: BLUE, takenAt: new Date().toISOString() };
      panel.pressButton();
      await pass(2000);
      expect(readings).toMatchObject(state().problem ? [second] : [first, second]);
      counts.add(readings.length);
    }
    expect([...counts]).toEqual([1, 2]);
  });

  test('is reported as dropped during a calibration', async () => {
    const { session, state, wire, readings } = await readyRig();
    const calibrating = session.calibrate();
    wire.notify(READY_FRAME);
    await finish(calibrating);
    expect(state()).toMatchObject({ calibrated: true, problem: 'reading-dropped' });
    expect(readings).toEqual([]);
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
