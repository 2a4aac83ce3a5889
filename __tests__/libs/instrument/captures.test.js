import { readFileSync } from 'node:fs';
import { deltaE, spectrumToLab } from '../../../libs/color/index.js';
import { measureReply } from '../../../libs/instrument/demo/replies.js';
import { outsidePath, testWithOutsideData } from '../../support/outsideData.js';
import { CODE, createDemoRig, fromHex, READY_FRAME, runOnFakeClock, toHex } from './rig.js';

runOnFakeClock();

const loadCaptures = () => JSON.parse(readFileSync(outsidePath('cr30-captures.json'), 'utf8'));

async function scanWith(captures, notifications) {
  const rig = createDemoRig();
  await rig.getReady();
  rig.wire.answer(CODE.measure, fromHex(captures.readingReadyFrame));
  rig.wire.answer(CODE.read, ...notifications);
  await rig.scan();
  return rig;
}

testWithOutsideData("a CR30's reply, split at any byte, gives its own Lab", async () => {
  const captures = loadCaptures();
  const { hex, instrumentLab } = captures.goodSpectrumReply;
  const reply = fromHex(hex);
  for (let cut = 1; cut <= reply.length; cut++) {
    const { readings } = await scanWith(captures, [reply.slice(0, cut), reply.slice(cut)]);
    const lab = spectrumToLab(readings[0].reflectance, instrumentLab);
    expect(deltaE('dE76', instrumentLab.lab, lab)).toBeLessThan(0.1);
  }
});

testWithOutsideData("a CR30's damaged replies are refused, together and each alone", async () => {
  const captures = loadCaptures();
  const notifications = captures.damagedNotifications.hex.map(fromHex);
  const stream = fromHex(captures.damagedNotifications.hex.join(''));
  for (const damaged of [notifications, [stream.slice(0, 200)], [stream.slice(200, 400)]]) {
    const { state, readings } = await scanWith(captures, damaged);
    expect(state().problem).toBe('invalid-reading');
    expect(readings).toEqual([]);
  }
});

testWithOutsideData('the read command and the measure reply are the captured bytes', async () => {
  const captures = loadCaptures();
  const { wire } = await scanWith(captures, [fromHex(captures.goodSpectrumReply.hex)]);
  expect(toHex(wire.written.at(-1).bytes)).toBe(captures.readSpectrumCommand);
  expect(toHex(measureReply())).toBe(captures.readingReadyFrame);
});

testWithOutsideData("a CR30's information reply gives its serial and firmware", async () => {
  const { command, hex, serial, firmware } = loadCaptures().informationReply;
  const { state, wire, pair } = createDemoRig();
  wire.answer(CODE.info, fromHex(hex));
  await pair();
  expect(wire.written.slice(0, 2).map(({ bytes }) => toHex(bytes))).toEqual(['01', command]);
  expect(state().device).toMatchObject({ serial, firmware, model: 'standard' });
});

testWithOutsideData("a CR30's cap spectrum is learned, and is then no scan", async () => {
  const { state, wire, readings, getReady, scan } = createDemoRig();
  wire.answer(CODE.measure, READY_FRAME);
  wire.answer(CODE.read, fromHex(loadCaptures().goodSpectrumReply.hex));
  await getReady();
  await scan();
  expect(state().problem).toBe('cap-on');
  expect(readings).toEqual([]);
});
