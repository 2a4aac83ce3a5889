import * as fc from 'fast-check';
import { createFrameReader } from '../../../libs/instrument/colorMeter/frameReader.js';
import {
  BLUE,
  CODE,
  createDemoRig,
  NOW,
  ORANGE,
  READY_FRAME,
  spectrumFrame,
  toHex
} from './rig.js';

const SEED = 20260302;
const SPECTRUM = spectrumFrame(BLUE.map((value) => 100 * value));

// Rich in the bytes that start and end frames.
const noiseByte = fc.oneof(fc.nat(255), fc.constantFrom(0xbb, 0xff, 0, ...Object.values(CODE)));
const noise = fc.array(noiseByte, { maxLength: 300, size: 'max' });
const cuts = fc.array(fc.nat(1000), { maxLength: 30, size: 'max' });

function split(bytes, positions) {
  const edges = [0, ...positions.map((at) => at % (bytes.length + 1)), bytes.length];
  edges.sort((first, second) => first - second);
  return edges.slice(1).map((end, index) => Uint8Array.from(bytes.slice(edges[index], end)));
}

function intactFramesIn(notifications) {
  const reader = createFrameReader();
  const replies = notifications.flatMap((bytes) => reader.push(bytes));
  return replies.filter(({ frame }) => frame).map(({ frame }) => toHex(frame));
}

test('reads frames that are split and joined at any byte', () => {
  const frames = [READY_FRAME, SPECTRUM, READY_FRAME, SPECTRUM];
  const stream = frames.flatMap((frame) => [...frame]);
  for (let cut = 0; cut <= stream.length; cut++) {
    expect(intactFramesIn(split(stream, [cut]))).toEqual(frames.map(toHex));
  }
  expect(intactFramesIn(stream.map((byte) => [byte]))).toEqual(frames.map(toHex));
});

test('refuses a spectrum with any one bit flipped', () => {
  for (let bit = 0; bit < 8 * SPECTRUM.length; bit++) {
    const frame = SPECTRUM.slice();
    frame[bit >> 3] ^= 1 << (bit % 8);
    expect(intactFramesIn([frame])).toEqual([]);
  }
});

test('reads the same from noise however it is split, and invents no spectrum', () => {
  const property = fc.property(noise, noise, cuts, (before, after, positions) => {
    const stream = [...before, ...SPECTRUM, ...after];
    const frames = intactFramesIn(split(stream, positions));
    expect(frames).toEqual(intactFramesIn([stream]));
    expect(frames.filter((hex) => hex.startsWith('bb02') && hex !== toHex(SPECTRUM))).toEqual([]);
  });
  fc.assert(property, { seed: SEED, numRuns: 2000 });
});

test('finds a spectrum behind a false start of any length', () => {
  for (let length = 1; length < SPECTRUM.length; length++) {
    expect(intactFramesIn([SPECTRUM.slice(0, length), SPECTRUM])).toEqual([toHex(SPECTRUM)]);
  }
});

test('through the whole driver, a mangled reply gives the true spectrum or none', async () => {
  jest.useFakeTimers({ now: NOW });
  const { state, wire, readings, getReady, scan } = createDemoRig();
  await getReady();
  const outcomes = new Set();
  const splice = fc.tuple(fc.nat(200), fc.nat(60), fc.array(noiseByte, { maxLength: 60 }));
  const property = fc.asyncProperty(splice, cuts, async ([at, removed, inserted], positions) => {
    // The same reading twice in a row would be taken for the cap.
    delete wire.on[CODE.read];
    await scan();
    const mangled = [...SPECTRUM];
    mangled.splice(at, removed, ...inserted);
    wire.answer(
      CODE.read,
      ...split([...mangled, ...spectrumFrame(ORANGE).fill(0, 110)], positions)
    );
    readings.length = 0;
    await scan();
    const { problem } = state();
    outcomes.add(problem);
    expect(readings.map(({ reflectance }) => reflectance)).toEqual(problem ? [] : [BLUE]);
  });
  await fc.assert(property, { seed: SEED, numRuns: 300 });
  expect(outcomes).toEqual(new Set([null, 'invalid-reading']));
});
