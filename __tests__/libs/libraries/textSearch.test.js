import { BUNDLED_LIBRARIES } from '../../../constants/libraries/index.js';
import pages from '../../../constants/libraries/pages.json';
import { libraryFromPages } from '../../../libs/libraries/pages.js';
import { prepareMoreSearch, searchColors } from '../../../libs/libraries/textSearch.js';
import { libraryFromColors } from '../../../libs/matching/index.js';

function prepared(library) {
  while (prepareMoreSearch(library));
  return library;
}

const bundled = BUNDLED_LIBRARIES.map(({ id, brand }) => ({
  brand,
  library: prepared(libraryFromPages(id, pages[id]))
}));

function sourceOf(...rows) {
  const colors = rows.map(([code, name]) => ({ code, name, lab: [50, 0, 0] }));
  return { brand: 'Own', library: prepared(libraryFromColors('own', colors)) };
}

const search = (query, sources = bundled) =>
  searchColors(sources, query, 20).hits.map(
    ({ source: { brand, library }, index }) =>
      `${brand}: ${library.codes[index]}, ${library.names[index]}`
  );

test.each([
  'SW 7008',
  'sw7008',
  ' sw-7008 ',
  '7008 SW',
  'sw\u20117008',
  'alabaster 7008',
  'sherwin 7008',
  'Sherwin-Williams alabaster',
  'sherwinwilliams sw7008'
])('%p finds Alabaster first', (query) => {
  expect(search(query)[0]).toBe('Sherwin-Williams: SW 7008, Alabaster');
});

test('a code needs no hyphen', () => {
  expect(search('hc154')).toEqual(['Benjamin Moore: HC-154, HC-154']);
});

test.each([
  ['creme', 'Crème Brûlée'],
  ['BRULÉE crème', 'Creme Brulee'],
  ['seasalt', 'Sea Salt'],
  ['blue berry', 'Blueberry'],
  ['elephants breath', 'Elephant’s Breath™'],
  ['weiss', 'Cremeweiß'],
  ['БЕЛЫЙ', 'Белый снег'],
  ['blue sky', 'Sky\nblue']
])('%p finds %p', (query, name) => {
  expect(search(query, [sourceOf(['1', 'Other'], ['2', name])])).toEqual([`Own: 2, ${name}`]);
});

test('an exact code leads, then an exact name, then beginnings of words, in any library', () => {
  const sources = [
    sourceOf(['1', 'Colored'], ['2', 'Dark Redwood']),
    sourceOf(['3', 'Red'], ['RED', 'Fire'])
  ];
  expect(search('red', sources)).toEqual([
    'Own: RED, Fire',
    'Own: 3, Red',
    'Own: 2, Dark Redwood',
    'Own: 1, Colored'
  ]);
});

test('the total counts each color once, beyond the limit too', () => {
  const source = sourceOf(['1', 'Own red'], ['2', 'Red'], ['3', 'Red clay'], ['4', 'Blue']);
  expect(searchColors([source], 'own red', 2)).toMatchObject({ total: 3, hits: { length: 2 } });
});

test.each(['', ' - ', '.*', 'zzqx'])('%p finds nothing', (query) => {
  expect(search(query)).toEqual([]);
});
