import { parseColorsInSlices } from '../../../libs/libraries/jsonSlices.js';

function parse(text) {
  const slices = parseColorsInSlices(text);
  const batches = [];
  for (;;) {
    const { done, value } = slices.next();
    if (done) return { batches, whole: { ...value, colors: [...batches.flat(), ...value.colors] } };
    batches.push(value);
  }
}

const colorsOf = (more) =>
  Array.from({ length: 9000 }, (_, n) => ({ name: `Color ${n}`, lab: [n, 1, 2], ...more }));
const colors = colorsOf();

test.each([
  ['compact', JSON.stringify({ id: 'a', colors })],
  ['indented, with fields after the colors', JSON.stringify({ colors, id: 'a' }, null, 2)],
  ['followed by another array', JSON.stringify({ colors, others: colors })]
])('a file that is %s is read in slices', (_, text) => {
  const { batches, whole } = parse(text);
  expect(whole).toEqual(JSON.parse(text));
  expect(batches.length).toBeGreaterThan(2);
});

test.each([
  ['names that look like the end of a color', { colors: colorsOf({ code: '},{'.repeat(9) }) }],
  ['objects within colors', { colors: colorsOf({ uses: [{}, {}, {}, {}] }) }],
  ['other colors within a field', { about: { colors }, colors: colors.slice(1) }]
])('%s change nothing', (_, library) => {
  expect(parse(JSON.stringify(library)).whole).toEqual(library);
});

test('a file that is cut off throws', () => {
  expect(() => parse(JSON.stringify({ colors }).slice(0, -2))).toThrow(SyntaxError);
});
