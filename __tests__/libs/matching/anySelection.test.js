import * as fc from 'fast-check';
import { LIBRARY_CONDITIONS, spectrumToLab } from '../../../libs/color/index.js';
import { joinMatchers } from '../../../libs/matching/index.js';
import { seededRandom, spectralColor } from '../../../scripts/bench/matching/data.js';
import {
  ALL_CONDITIONS,
  flat,
  fullScan,
  fullScanOfEach,
  KINDS,
  labOnly,
  matcherOver
} from './fullScan.js';

const band = fc.double({ min: 0, max: 1.2, noNaN: true });
// Three plateaus reach every hue and chroma; 31 free values would nearly all be gray.
const level = fc.oneof(
  fc.integer({ min: 0, max: 1200 }).map((value) => value / 1000),
  band
);
const spectrum = fc.oneof(
  {
    weight: 6,
    arbitrary: fc
      .tuple(level, level, level)
      .map((levels) => flat(0).map((_, at) => levels[Math.floor(at / 10.4)]))
  },
  { weight: 1, arbitrary: level.map(flat) },
  { weight: 1, arbitrary: fc.array(band, { minLength: 31, maxLength: 31 }) }
);
const options = fc
  .tuple(fc.constantFrom(...KINDS), fc.constantFrom(...ALL_CONDITIONS), fc.nat(7))
  .map(([kind, conditions, turn]) => ({ ...kind, ...conditions, spectraOnly: turn === 3 }));

/** Colors scattered around the scan, from nearly equal to wholly unrelated. */
function colorsAround(scan, { seed, count, spread, spectralShare, statedUnder }) {
  const random = seededRandom(seed);
  const jitter = () => spread * (2 * random() - 1);
  return Array.from({ length: count }, (_, index) => {
    if (random() >= spectralShare) {
      // Whole numbers give ties, neutrals and exactly opposite hues.
      const conditions = statedUnder[index % statedUnder.length];
      const lab = spectrumToLab(scan, conditions).map((value) => value + 100 * jitter());
      return { ...labOnly(seed % 2 ? lab.map(Math.round) : lab, index), conditions };
    }
    const shifts = [jitter(), jitter(), jitter(), jitter()];
    const reflectance = scan.map((value, at) => Math.max(0, value + shifts[at >> 3]));
    return spectralColor(`S${index}`, `Spectrum ${index}`, reflectance);
  });
}
const recipe = fc.record({
  seed: fc.integer({ min: 1000, max: 2 ** 30 }),
  count: fc.oneof(fc.nat(12), fc.nat(300)),
  spread: fc.constantFrom(0, 1e-9, 0.01, 0.05, 0.2, 0.6, 2),
  spectralShare: fc.constantFrom(0, 0.5, 1),
  statedUnder: fc.oneof(
    fc.constant([LIBRARY_CONDITIONS]),
    fc.subarray(ALL_CONDITIONS, { minLength: 1 })
  )
});

const recipes = fc.array(recipe, { maxLength: 3 });

const setsAround = (center, chosen) =>
  chosen.map((each, id) => ({ id, colors: colorsAround(center, each) }));

function expectExact(sets, target, chosen) {
  const [top, ofEach] = [fullScan, fullScanOfEach].map((scan) => scan(sets, target, chosen));
  const joined = joinMatchers([sets.slice(0, 1), sets.slice(1)].map(matcherOver));
  for (const matcher of [matcherOver(sets), joined]) {
    expect(matcher.find(target, chosen)).toEqual(top);
    expect(matcher.findBestOfEach(target, chosen)).toEqual(ofEach);
  }
}

const check = (...parts) => fc.assert(fc.property(...parts), { seed: 2005, numRuns: 500 });

describe('the top ten and the best of each library equal a full scan', () => {
  test('for a spectrum, among colors around it', () =>
    check(spectrum, recipes, options, (reflectance, made, chosen) =>
      expectExact(setsAround(reflectance, made), { reflectance }, chosen)
    ));

  test('for a spectrum, among colors around another', () =>
    check(spectrum, spectrum, recipes, options, (reflectance, other, made, chosen) =>
      expectExact(setsAround(other, made), { reflectance }, chosen)
    ));

  test('for a Lab under any conditions', () => {
    const stated = fc.constantFrom(LIBRARY_CONDITIONS, ...ALL_CONDITIONS);
    check(spectrum, stated, recipes, options, (reflectance, conditions, made, chosen) => {
      const target = { lab: spectrumToLab(reflectance, conditions), conditions };
      expectExact(setsAround(reflectance, made), target, chosen);
    });
  });

  test('for one of the colors, with itself and some of its neighbors skipped', () =>
    check(spectrum, recipes, options, fc.nat(), fc.nat(40), (center, made, chosen, pick, more) => {
      const sets = setsAround(center, made);
      const colors = sets[0]?.colors ?? [];
      fc.pre(colors.length > 0);
      const own = pick % colors.length;
      const { reflectance, lab, conditions } = colors[own];
      const skip = ({ libraryId, index }) => libraryId === 0 && (index === own || index < more);
      expectExact(sets, reflectance ? { reflectance } : { lab, conditions }, { ...chosen, skip });
    }));
});
