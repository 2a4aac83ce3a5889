import * as fc from 'fast-check';
import { libraryFromPages, pagesOf } from '../../../libs/libraries/pages.js';
import { ALL_CONDITIONS } from '../matching/fullScan.js';

const numbers = (length, max) =>
  fc.oneof(
    ...[100, 10000, 1e6].map((scale) =>
      fc.array(
        fc.nat(max * scale).map((steps) => steps / scale),
        { minLength: length, maxLength: length }
      )
    ),
    fc.array(fc.double({ min: Number.MIN_VALUE, max, noNaN: true }), {
      minLength: length,
      maxLength: length
    })
  );
const text = fc.string({ unit: 'binary', maxLength: 8 });
const color = fc.oneof(
  fc.record({ code: text, name: text, reflectance: numbers(31, 4) }),
  fc.record({
    code: text,
    name: text,
    lab: numbers(3, 400).map(([L, a, b]) => [L, 0 - a, b]),
    conditions: fc.constantFrom(...ALL_CONDITIONS)
  })
);

function storeAndRead(colors) {
  const library = libraryFromPages('any', [...pagesOf(colors)]);
  return library.names.map((_, index) => library.colorAt(index));
}

test('pages give back any mixture of colors to the last bit', () => {
  const property = fc.property(fc.array(color, { maxLength: 20 }), (colors) => {
    expect(storeAndRead(colors)).toEqual(colors);
  });
  fc.assert(property, { seed: 14, numRuns: 300 });
});

test('colors keep their order across pages', () => {
  const colors = fc.sample(color, { seed: 14, numRuns: 2500 });
  expect(storeAndRead(colors)).toEqual(colors);
});
