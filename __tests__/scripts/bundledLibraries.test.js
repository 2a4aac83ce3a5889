import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { BUNDLED_LIBRARIES, BUNDLED_PREVIEWS } from '../../constants/libraries/index.js';
import { describeLibrary, parseLibraryFile } from '../../libs/libraries/libraryFile.js';
import { libraryFromPages } from '../../libs/libraries/pages.js';
import { readBundledLibraries } from '../../scripts/libraries/bundledLibraries.js';
import { readNotices } from '../../scripts/libraries/notices.js';
import { readCsv } from '../support/readCsv.js';

const SOURCE = join(__dirname, '../../data/libraries');
const readBuilt = (id) =>
  readFileSync(join(__dirname, `../../constants/libraries/${id}.json`), 'utf8');

test('the committed files are what `npm run libraries:build` makes of the sources', () => {
  const { catalog, samples } = readBundledLibraries(SOURCE);
  const stale = [...catalog, samples].filter(
    (library) => readBuilt(library.id) !== JSON.stringify(library)
  );
  expect(stale.map(({ id }) => id)).toEqual([]);
  expect(JSON.parse(readBuilt('notices'))).toEqual(readNotices(SOURCE));
  expect(BUNDLED_LIBRARIES.map(({ id }) => id)).toEqual(catalog.map(({ id }) => id));
});

test('the index describes each file, and the pages hold its colors to the last bit', () => {
  const pages = JSON.parse(readBuilt('pages'));
  for (const { sizeBytes, ...description } of BUNDLED_LIBRARIES) {
    const text = readBuilt(description.id);
    expect(description).toEqual(describeLibrary(parseLibraryFile(text)));
    expect(sizeBytes).toBe(Buffer.byteLength(text));
    expect(BUNDLED_PREVIEWS[description.id].strip).toMatch(/^#[\dA-F]{6}( #[\dA-F]{6})+$/);
    expect(BUNDLED_PREVIEWS[description.id].codesOnly).toBe(description.id === 'benjamin-moore');
    const library = libraryFromPages(description.id, pages[description.id]);
    const rowOf = ({ code, name, lab, reflectance }) => [code, name, reflectance ?? lab].join();
    const packed = library.names.map((_, index) => rowOf(library.colorAt(index)));
    expect(packed).toEqual(JSON.parse(text).colors.map(rowOf));
  }
});

test('every brand has the count in the index and the Lab values of its CSV file', () => {
  const brands = readCsv(join(SOURCE, 'brands/INDEX.csv'));
  expect(brands).toHaveLength(36);
  for (const { brand, kept } of brands) {
    const { id, colorCount } = BUNDLED_LIBRARIES.find((library) => library.brand === brand);
    const expected = readCsv(join(SOURCE, `brands/${id}.csv`)).map(({ L, a, b }) => [L, a, b]);
    expect(colorCount).toBe(kept);
    expect(String(JSON.parse(readBuilt(id)).colors.map(({ lab }) => lab))).toBe(String(expected));
  }
  const countOf = (kind) => BUNDLED_LIBRARIES.filter((library) => library.kind === kind).length;
  expect(['house', 'hobby', 'reference'].map(countOf)).toEqual([13, 23, 3]);
});

test('the notices hold every licence in full, with no Markdown', () => {
  const texts = JSON.parse(readBuilt('notices')).map(({ text }) => text);
  const wordsOf = (text) => text.match(/\w+/g).join(' ');
  expect(texts.filter((text) => /^#|\*\*/m.test(text))).toEqual([]);
  for (const name of readdirSync(join(SOURCE, 'licences'))) {
    expect(texts.map(wordsOf)).toContain(
      wordsOf(readFileSync(join(SOURCE, 'licences', name), 'utf8'))
    );
  }
});
