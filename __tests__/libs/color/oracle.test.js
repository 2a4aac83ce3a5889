import { deltaE, FORMULAS } from '../../../libs/color/index.js';
import { readCsv } from '../../support/readCsv.js';

const pairs = readCsv('__tests__/data/reference/oracle-delta-e.csv');

test.each(FORMULAS)('%s agrees with colour-science on 2,000 pairs', (formula) => {
  expect(pairs).toHaveLength(2000);
  for (const pair of pairs) {
    const dE = deltaE(formula, [pair.L1, pair.a1, pair.b1], [pair.L2, pair.a2, pair.b2]);
    expect(Math.abs(dE - pair[formula])).toBeLessThan(1e-8);
  }
});
