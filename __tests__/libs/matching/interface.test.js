import { createMatcher, libraryFromColors } from '../../../libs/matching/index.js';
import { flat, labOnly, matcherOver } from './fullScan.js';

const OPTIONS = { illuminant: 'A', observer: 10, formula: 'dE76', sort: 'dE' };
// A flat reflectance of 0.216 = 0.6³ has L = 116 × 0.6 − 16.
const GRAY_L = 53.6;
const gray = () => ({ code: 'G', name: 'Gray', reflectance: flat(0.216) });
const paint = () => ({
  code: 'P',
  name: 'Paint',
  lab: [GRAY_L, 3, 4],
  conditions: { illuminant: 'D50', observer: 2 }
});

describe('a library', () => {
  test('gives back exactly the colors that it was given', () => {
    const library = libraryFromColors('mixed', [paint(), gray()]);
    expect(library).toMatchObject({ id: 'mixed', size: 2, hasSpectra: true });
    expect([library.colorAt(0), library.colorAt(1)]).toStrictEqual([paint(), gray()]);
    expect(libraryFromColors('paints', [paint()]).hasSpectra).toBe(false);
  });

  test('is not changed by later edits to its source or to a color taken from it', () => {
    const source = gray();
    const library = libraryFromColors('grays', [source]);
    for (const color of [source, library.colorAt(0)]) color.reflectance[0] = 1;
    expect(library.colorAt(0)).toEqual(gray());
  });

  test.each([-1, 1, 0.5, '0', undefined])('has no color at %p', (index) => {
    expect(() => libraryFromColors('one', [gray()]).colorAt(index)).toThrow('has no color');
  });

  test.each([
    [{ lab: [50, NaN, 0], reflectance: null }, 'three finite numbers'],
    [{ reflectance: null }, 'three finite numbers'],
    [{ reflectance: flat(0.5).slice(1) }, '31 finite numbers'],
    [{ reflectance: flat(null) }, '31 finite numbers']
  ])('names a faulty color: %j', (fault, reason) => {
    expect(() => libraryFromColors('bad', [gray(), { ...gray(), ...fault }])).toThrow(
      new RegExp(`^Color 2: .*${reason}`)
    );
  });
});

describe('a matcher', () => {
  const matcher = matcherOver([{ id: 'mixed', colors: [paint(), gray()] }]);

  test('compares a spectrum under the conditions, and a Lab-only color by its stated Lab', () => {
    expect(matcher.find({ reflectance: flat(0.216) }, OPTIONS)).toEqual([
      { libraryId: 'mixed', index: 1, code: 'G', name: 'Gray', dE: 0, rms: 0 },
      {
        libraryId: 'mixed',
        index: 0,
        code: 'P',
        name: 'Paint',
        dE: expect.closeTo(5, 9),
        rms: null
      }
    ]);
  });

  test('leaves Lab-only colors out of the spectral sort, whose rows still carry dE', () => {
    expect(
      matcher.find({ reflectance: flat(0.125) }, { ...OPTIONS, sort: 'spectral' })
    ).toMatchObject([{ code: 'G', dE: expect.closeTo(11.6, 9), rms: expect.closeTo(0.091, 12) }]);
  });

  test('holds to the conditions of a Lab, and leaves out colors stated under others', () => {
    const codesFor = (conditions) =>
      matcher.find({ lab: [GRAY_L, 3, 4], conditions }, OPTIONS).map((row) => [row.code, row.dE]);
    const toGray = ['G', expect.closeTo(5, 9)];
    expect(codesFor({ illuminant: 'D50', observer: 2 })).toEqual([['P', 0], toGray]);
    expect(codesFor({ illuminant: 'D65', observer: 10 })).toEqual([toGray]);
  });

  test('breaks ties by the order of the selection, then of the library', () => {
    const sets = ['z', 'a'].map((id) => ({ id, colors: new Array(6).fill(paint()) }));
    const rows = matcherOver(sets).find({ reflectance: flat(0.5) }, OPTIONS);
    expect(rows.map((row) => row.libraryId + row.index).join(' ')).toBe(
      'z0 z1 z2 z3 z4 z5 a0 a1 a2 a3'
    );
  });

  test.each(['dE', 'spectral'])('finds nothing by %s in an empty selection', (sort) => {
    expect(createMatcher([]).find({ reflectance: flat(0.5) }, { ...OPTIONS, sort })).toEqual([]);
    expect(
      matcherOver([{ id: 'empty', colors: [] }]).find(
        { reflectance: flat(0.5) },
        { ...OPTIONS, sort }
      )
    ).toEqual([]);
  });

  test('shares a library between selections', () => {
    const [grays, paints] = [gray, paint].map((color) => libraryFromColors(color.name, [color()]));
    const idsFrom = (libraries) =>
      createMatcher(libraries)
        .find({ reflectance: flat(0.216) }, OPTIONS)
        .map((row) => row.libraryId);
    expect(idsFrom([grays])).toEqual(['gray']);
    expect(idsFrom([paints, grays])).toEqual(['gray', 'paint']);
  });

  test('reaches colors far outside the usual range of Lab', () => {
    const colors = [
      [-9e5, 0, 0],
      [50, 9e5, -9e5],
      [2000, 0, 0]
    ].map(labOnly);
    const rows = matcherOver([{ id: 'wild', colors }]).find({ reflectance: flat(0.216) }, OPTIONS);
    expect(rows.map((row) => row.index)).toEqual([2, 0, 1]);
  });

  test.each(['dE', 'spectral'])('throws, sorting by %s, on a spectrum that overflows', (sort) => {
    const overflowing = matcherOver([
      { id: 'huge', colors: [{ ...gray(), reflectance: flat(1e308) }] }
    ]);
    expect(() => overflowing.find({ reflectance: flat(0.5) }, { ...OPTIONS, sort })).toThrow(
      'finite numbers'
    );
  });

  test.each([
    [flat(NaN), {}, '31 finite numbers'],
    [flat(0.5), { formula: 'dE99' }, 'Unknown formula "dE99"'],
    [flat(0.5), { observer: '10' }, 'Unknown conditions'],
    [flat(0.5), { sort: 'name' }, 'Unknown sort "name"']
  ])('refuses a bad query even with nothing selected (%#)', (scan, change, message) => {
    expect(() => createMatcher([]).find({ reflectance: scan }, { ...OPTIONS, ...change })).toThrow(
      message
    );
  });
});
