import { readCsv, reflectanceOf } from './readCsv.js';

const spectra = readCsv('__tests__/data/reference/colorchecker.csv');
const labs = readCsv('__tests__/data/reference/oracle-lab.csv');

/** A ColorChecker patch's published spectrum. */
export const patch = (name) => reflectanceOf(spectra.find((row) => row.name === name));

/** A ColorChecker patch's [L, a, b], as colour-science computes it. */
export function patchLab(name, illuminant, observer) {
  const { L, a, b } = labs.find(
    (row) => row.name === name && row.illuminant === illuminant && row.observer === observer
  );
  return [L, a, b];
}
