import { differenceCiede2000 } from 'culori';
import { spectrumToLab } from '../../../libs/color/index.js';
import { createDemoInstrument } from '../../../libs/instrument/demo/instrument.js';
import { addNoise, drift, loadSamples } from '../../../libs/instrument/demo/samples.js';
import {
  BLUE,
  CODE,
  createDemoRig,
  fromHex,
  runOnFakeClock,
  ORANGE,
  pass,
  READY_FRAME,
  spectrumFrame
} from './rig.js';

runOnFakeClock();

function dE2000(...spectra) {
  const colors = spectra.map((reflectance) => {
    const [l, a, b] = spectrumToLab(reflectance, { illuminant: 'D65', observer: 10 });
    return { mode: 'lab65', l, a, b };
  });
  return differenceCiede2000()(...colors);
}

describe('the stand-in instrument', () => {
  const READ = 'bb02100000000000ffcc';

  async function attached() {
    const instrument = createDemoInstrument({}, () => ({ reflectance: BLUE, damaged: false }));
    const notifications = [];
    instrument.attach((bytes) => notifications.push(bytes));
    await pass(100);
    const greeting = notifications.splice(0);
    async function write(...writes) {
      writes.forEach((hex) => instrument.receive(fromHex(hex)));
      await pass(1000);
      return notifications.splice(0);
    }
    return { greeting, write };
  }

  test('greets with a measure reply, and has no spectrum until it measures', async () => {
    const { greeting, write } = await attached();
    expect(greeting).toEqual([READY_FRAME]);
    expect((await write('f0', READ))[0][3]).toBe(1);
  });

  test('sends a spectrum in 20-byte pieces, with its own Lab', async () => {
    const { write } = await attached();
    await write('f0', 'bb01000100000000ffbc');
    const pieces = await write('f0', READ);
    expect(pieces.map(({ length }) => length)).toEqual(new Array(10).fill(20));
    const frame = Buffer.concat(pieces);
    const expected = spectrumFrame(BLUE.map((value) => 100 * value));
    expect([...frame.subarray(0, 184)]).toEqual([...expected.subarray(0, 184)]);
    const [lightness] = spectrumToLab(BLUE, { illuminant: 'D65', observer: 10 });
    expect(frame.readFloatLE(184)).toBeCloseTo(lightness, 4);
  });

  test('ignores a command without a wake byte or with a wrong checksum', async () => {
    const { write } = await attached();
    expect(await write(READ)).toEqual([]);
    expect(await write('f0', 'bb02100000000000ffcd')).toEqual([]);
  });

  test('corrupts a reply when another command interrupts it', async () => {
    const { write } = await attached();
    const frame = Buffer.concat(await write('f0', READ, 'f0', READ));
    expect([...frame.subarray(198)]).toEqual([0, 0]);
  });
});

describe('the samples', () => {
  test('are the 24 patches and 170 objects, with distinct codes', async () => {
    expect(new Set((await loadSamples()).map(({ code }) => code)).size).toBe(194);
  });

  test.each([0.1, 0.8, 1.5, 5, 10])('all drift by exactly %d, and stay in range', async (dE) => {
    for (const { reflectance } of await loadSamples()) {
      const drifted = drift(reflectance, dE);
      expect(dE2000(reflectance, drifted)).toBeCloseTo(dE, 6);
      expect(Math.min(...drifted)).toBeGreaterThanOrEqual(0);
      expect(Math.max(...addNoise(drifted, () => 1))).toBeLessThanOrEqual(1.2);
    }
  });
});

describe('the panel', () => {
  async function scanTwiceAfter(changes) {
    const rig = createDemoRig();
    await rig.getReady();
    rig.panel.set(changes);
    await rig.scan();
    const { problem } = rig.state();
    await rig.pair();
    await rig.scan();
    return { ...rig, problem, spectra: rig.readings.map(({ reflectance }) => reflectance) };
  }

  test('drifts a scan by the stated dE', async () => {
    const { spectra } = await scanTwiceAfter({ driftDE: 0.8 });
    expect(dE2000(ORANGE, spectra[0])).toBeCloseTo(0.8, 3);
  });

  test('adds slight noise, afresh for each scan', async () => {
    const { spectra } = await scanTwiceAfter({ noise: true });
    expect(spectra[0]).not.toEqual(spectra[1]);
    expect(dE2000(ORANGE, spectra[0])).toBeLessThan(0.3);
  });

  test('spoils one scan through all its re-reads', async () => {
    const { problem, spectra, wire } = await scanTwiceAfter({ badReading: true });
    expect(problem).toBe('invalid-reading');
    expect(wire.count(CODE.read)).toBe(3 + 1);
    expect(spectra).toEqual([ORANGE]);
  });

  test('drops the link during one scan', async () => {
    const { problem, spectra } = await scanTwiceAfter({ disconnectOnScan: true });
    expect(problem).toBe('disconnected');
    expect(spectra).toEqual([ORANGE]);
  });
});
