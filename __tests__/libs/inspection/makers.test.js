// Inspections beside the differences that two makers' own programs wrote.
import { readFileSync } from 'node:fs';
import { readColorFile } from '../../../libs/formats/index.js';
import { inspect } from '../../../libs/inspection/index.js';
import { outsidePath, testWithOutsideData } from '../../support/outsideData.js';

function inspectFile(name, conditions) {
  const bytes = readFileSync(outsidePath(`files/${name}`));
  const [standard, ...batches] = readColorFile(bytes).colors;
  const specification = { conditions, tolerance: { formula: 'dE76', dE: 1 } };
  return {
    text: bytes.toString(),
    inspections: batches.map((color) => inspect({ color }, { color: standard, specification }))
  };
}

const largestGap = (ours, theirs) =>
  Math.max(...ours.map((value, at) => Math.abs(value - theirs[at])));

testWithOutsideData('Datacolor’s dE for seven batches, from their spectra', () => {
  const { text, inspections } = inspectFile('qtx/CTMAIL.QTX', { illuminant: 'D65', observer: 10 });
  const theirs = [...text.matchAll(/^CIE_DE=(.+)/gm)].map(([, dE]) => Number(dE));
  const ours = inspections.map(({ dE }) => dE);
  expect(ours).toHaveLength(7);
  expect(largestGap(ours, theirs)).toBeLessThan(0.11);
});

testWithOutsideData('CHNSpec’s signed differences, dE and verdicts, from Lab', () => {
  const { text, inspections } = inspectFile('csv/cr30-lab-passfail.txt', {
    illuminant: 'D50',
    observer: 10
  });
  const rows = text.match(/^sample_.*/gm).map((line) => line.trim().split('\t'));
  const theirs = rows.flatMap((cells) => cells.slice(7, 11).map(Number));
  const ours = inspections.flatMap(({ differences: { dL, da, db }, dE }) => [dL, da, db, dE]);
  expect(largestGap(ours, theirs)).toBeLessThan(0.02);
  expect(inspections.map(({ pass }) => pass)).toEqual(rows.map((cells) => cells[11] === 'Pass'));
});
