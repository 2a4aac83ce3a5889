import * as fc from 'fast-check';
import { labDifferences } from '../../../libs/color/index.js';
import { directionSentence } from '../../../libs/compare/labels.js';
import { differenceWords } from '../../../libs/compare/words.js';

const wordsFor = (reference, sample) =>
  differenceWords(reference, labDifferences(reference, sample));

test.each`
  reference         | sample                | words
  ${[50, 40, 30]}   | ${[52, 36, 27]}       | ${'lighter, less red, less yellow, duller'}
  ${[50, -40, -30]} | ${[49, -44, -33]}     | ${'darker, more green, more blue, stronger'}
  ${[50, 40, 30]}   | ${[50, 38.7, 31.66]}  | ${'less red, more yellow, hue toward yellow'}
  ${[80, 2, 70]}    | ${[80, -2, 70]}       | ${'less red, hue toward green'}
  ${[80, -2, 70]}   | ${[80, 2, 70]}        | ${'less green, hue toward red'}
  ${[50, 50, 1]}    | ${[50, 50, -1]}       | ${'less yellow, hue toward blue'}
  ${[30, -1, -50]}  | ${[30, 1, -50]}       | ${'less green, hue toward red'}
  ${[90, 0.5, 0.5]} | ${[90, -0.5, -0.5]}   | ${'less red, less yellow'}
  ${[50, 40, 0]}    | ${[50, -40, 0]}       | ${'less red'}
  ${[50, 40, 30]}   | ${[50.05, 40, 30.05]} | ${''}
`('from $reference to $sample is "$words"', ({ reference, sample, words }) => {
  expect(Object.values(wordsFor(reference, sample)).filter(Boolean).join(', ')).toBe(words);
});

test('an orange that loses red and more yellow is less red, though its hue turns toward red', () => {
  const [standard, batch] = [
    [62, 32, 55],
    [62, 31.17, 52]
  ];
  expect(wordsFor(standard, batch)).toMatchObject({ da: 'less red', dH: 'hue toward red' });
  expect(directionSentence(standard, labDifferences(standard, batch))).toBe(
    'The sample is less red, less yellow.'
  );
});

test('no word contradicts the sign of its figure', () => {
  const rising = ['lighter', 'more red', 'less green', 'more yellow', 'less blue', 'stronger'];
  const within = (min, max) => fc.double({ min, max, noNaN: true });
  const lab = fc.tuple(within(0, 100), within(-100, 100), within(-100, 100));
  fc.assert(
    fc.property(lab, lab, (reference, sample) => {
      const differences = labDifferences(reference, sample);
      const words = wordsFor(reference, sample);
      for (const measure of ['dL', 'da', 'db', 'dC'].filter((name) => words[name])) {
        expect(rising.includes(words[measure])).toBe(differences[measure] > 0);
      }
    }),
    { seed: 13, numRuns: 500 }
  );
});
