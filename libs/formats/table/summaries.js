// Rows of totals and statistics, which spreadsheets and quality programs put among the colors.

const CERTAIN =
  /^((grand|sub)?totals?|summe?|gesamt|averages?|avg|mean|mittelwert|moyenne|(st|std|standard)dev(iation)?p?|σ|variance)$/;
// These are names of paints too, so such a row must hold the statistic that it names.
const STATISTICS = {
  min: (sorted) => sorted[0],
  max: (sorted) => sorted[sorted.length - 1],
  range: (sorted) => sorted[sorted.length - 1] - sorted[0],
  median: (sorted) => (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2,
  count: (sorted) => sorted.length,
  sd: () => NaN,
  std: () => NaN
};
const LONGEST_LABEL = 24;
const ROUNDING = 0.06;

const keyOf = (label) =>
  label.length > LONGEST_LABEL ? '' : label.toLowerCase().replace(/[\s.:_-]|\(.*\)|imum$/g, '');

export const isSummaryLabel = (label) => CERTAIN.test(keyOf(label));

export const mayBeSummaryLabel = (label) => Object.hasOwn(STATISTICS, keyOf(label));

/**
 * Which of `doubtful` rows `{ label, value }` are summaries of the colors' `values` in the same
 * column. `hasSummaries` says that the table is known to have some.
 */
export function summariesAmong(doubtful, values, hasSummaries) {
  const sorted = Float64Array.from(values).sort();
  const holds = ({ label, value }) => Math.abs(STATISTICS[keyOf(label)](sorted) - value) < ROUNDING;
  return hasSummaries || doubtful.some(holds) ? doubtful : [];
}
