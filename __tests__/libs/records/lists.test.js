import * as fc from 'fast-check';
import { inNaturalOrder } from '../../../libs/records/naturalOrder.js';
import { searchRecords } from '../../../libs/records/search.js';

const namesOf = (records) => records.map(({ name }) => name);
const ordered = (names) => namesOf(inNaturalOrder(names.map((name) => ({ name }))));

test('2 comes before 10, and Éclat before Zed', () => {
  const names = ['2', '10', 'apple', 'Éclat', 'Job 2', 'job 010', 'Job 11', 'Job 100', 'Zed'];
  expect(ordered([...names].reverse())).toEqual(names);
});

test('the order of words and numbers is that of Intl.Collator', () => {
  const { compare } = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });
  const word = fc.stringMatching(/^[abEéZ0129]{1,6}( [abEéZ0129]{1,4})?$/);
  fc.assert(
    fc.property(fc.array(word), (names) => {
      expect(ordered(names)).toEqual([...names].sort(compare));
    }),
    { seed: 14 }
  );
});

describe('search', () => {
  const colors = [
    { name: 'Crème brûlée', code: 'HC-1540', brand: 'Moore', folder: 'Smith', note: '' },
    { name: 'Navy', code: 'HC-154', brand: 'Moore', folder: 'Jones', note: 'Front\ndoor' },
    { name: 'Alabaster', code: 'SW 7008', brand: 'Sherwin-Williams', folder: 'Smith', note: '' }
  ];
  test.each([
    ['creme', ['Crème brûlée']],
    ['BRULEE crème', ['Crème brûlée']],
    ['hc154', ['Navy', 'Crème brûlée']],
    ['7008 sw', ['Alabaster']],
    ['smith sherwin', ['Alabaster']],
    ['front door', ['Navy']],
    ['navymoore', []],
    [' - ', namesOf(colors)]
  ])('“%s”', (query, names) => {
    expect(namesOf(searchRecords(colors, query))).toEqual(names);
  });
});
