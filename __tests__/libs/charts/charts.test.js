import { differencePlot } from '../../../libs/charts/differencePlot.js';
import { spectrumChart } from '../../../libs/charts/spectrum.js';
import { trendChart } from '../../../libs/charts/trend.js';
import { Palette } from '../../../constants/theme.js';
import { splitIntoSeries } from '../../../libs/inspection/statistics.js';
import {
  batchAt,
  driftingBatches,
  specificationWith
} from '../../../scripts/bench/standard/batches.js';
import { patch } from '../../support/patches.js';

const SIZE = { width: 340, height: 180 };
const seriesOf = (batches) => splitIntoSeries(batches)[0];
const find = (chart, test) => chart.shapes.filter(test);
const pointsOf = ({ d }) => [...d.matchAll(/[ML](\S+) ([\d.]+)/g)].map(([, x, y]) => [+x, +y]);
const limitLines = (chart) => find(chart, (shape) => shape.strokeDasharray).flatMap(pointsOf);
const rings = (chart) => find(chart, ({ tag }) => tag === 'circle');

/** Reads a pixel's value off an axis by its first and last labels, as a reader would. */
function reader(labels, pixelOf) {
  const [from, to] = [labels[0], labels.at(-1)];
  const [low, high] = [parseFloat(from.text), parseFloat(to.text)];
  return (pixel) => low + ((pixel - pixelOf(from)) * (high - low)) / (pixelOf(to) - pixelOf(from));
}
const sideLabels = (chart) => find(chart, ({ textAnchor }) => textAnchor === 'end');
const readHeight = (labels) => reader(labels, ({ y }) => y - 4);

describe('the spectrum', () => {
  const scaleOf = (spectrum, options) =>
    sideLabels(spectrumChart([spectrum], { ...SIZE, ...options })).map(({ text }) => text);

  test('runs from 0 to 100%, and further for a fluorescent sample', () => {
    expect(scaleOf(new Array(31).fill(0.03)).join(' ')).toBe('0% 20% 40% 60% 80% 100%');
    expect(scaleOf(new Array(31).fill(1.13)).at(-1)).toBe('120%');
  });

  test('zooms to fit a dark color, and each point still reads true', () => {
    const dark = patch('blue').map((value) => value / 10);
    const chart = spectrumChart([dark], { ...SIZE, zoomed: true });
    const read = readHeight(sideLabels(chart));
    expect(parseFloat(sideLabels(chart).at(-1).text)).toBeLessThan(5);
    rings(chart).forEach(({ cy }, band) => expect(read(cy)).toBeCloseTo(100 * dark[band], 1));
  });

  test('zooms on a flat black', () => {
    expect(scaleOf(new Array(31).fill(0), { zoomed: true }).at(-1)).toBe('1.0%');
  });
});

describe('the trend', () => {
  test('draws each batch under the limits that it was judged by', () => {
    const [wide, tight] = [-1, -0.4].map((low) =>
      specificationWith({ limits: { dL: [low, null] } })
    );
    const batches = [wide, wide, wide, tight].map((specification, position) =>
      batchAt([-0.6, 0, 0], position + 1, { specification })
    );
    const chart = trendChart(seriesOf(batches), 'dL', SIZE);
    const read = readHeight(sideLabels(chart));
    const [start, change, , end] = limitLines(chart);
    expect([read(start[1]), read(end[1])]).toEqual([expect.closeTo(-1), expect.closeTo(-0.4)]);
    expect((change[0] - start[0]) / (end[0] - start[0])).toBeCloseTo(3 / 4);
    expect(read(rings(chart)[0].cy)).toBeCloseTo(-0.6);
    expect(chart.label).toContain('Trend of ΔL by batch. First -0.60');
  });

  test('keeps its scale when one wrong sample was inspected, and says so', () => {
    const batches = [...driftingBatches(9, [0.5, 0, 0]), batchAt([40, 0, 0], 10)];
    const chart = trendChart(seriesOf(batches), 'dL', SIZE);
    expect(parseFloat(sideLabels(chart).at(-1).text)).toBeLessThan(2);
    expect(chart.beyond).toBe(1);
    expect(chart.label).toContain('highest +40.00');
  });

  test('fits batches that are all far out', () => {
    const batches = [1, 2, 3].map((number) => batchAt([20 + number, 0, 0], number));
    expect(trendChart(seriesOf(batches), 'dE', SIZE).beyond).toBe(0);
  });

  test('of 20,000 batches stays small, and still shows a single FAIL', () => {
    const batches = driftingBatches(20000, [0.3, 0, 0], { scatter: 0.2 });
    batches[12345] = batchAt([2, 0, 0], 12346);
    const chart = trendChart(seriesOf(batches), 'dL', SIZE);
    const read = readHeight(sideLabels(chart));
    const [line] = find(chart, (shape) => shape.strokeLinejoin);
    const [crosses] = find(chart, (shape) => shape.stroke === Palette.fail);
    expect(Math.max(...pointsOf(line).map(([, y]) => read(y)))).toBeCloseTo(2, 1);
    expect(pointsOf(crosses)).toHaveLength(1);
    expect(JSON.stringify(chart).length).toBeLessThan(100000);
  });
});

test('the plot draws a dE76 tolerance as a circle, with the last batch where it lies', () => {
  const specification = specificationWith({ formula: 'dE76', dE: 1.5 });
  const series = seriesOf([batchAt([0.7, 0.9, -0.4], 1, { specification })]);
  const chart = differencePlot(series, SIZE);
  const labelsAt = (isLeft) => sideLabels(chart).filter(({ x }) => x < 50 === isLeft);
  const under = find(chart, ({ text, textAnchor }) => textAnchor === 'middle' && /\d/.test(text));
  const [readA, readB] = [reader(under, ({ x }) => x), readHeight(labelsAt(true))];
  const [inPlane, onBar] = rings(chart);
  expect(readA(inPlane.cx)).toBeCloseTo(0.9);
  expect(readB(inPlane.cy)).toBeCloseTo(-0.4);
  expect(readHeight(labelsAt(false))(onBar.cy)).toBeCloseTo(0.7);
  const [contour] = find(chart, (shape) => shape.fillOpacity);
  pointsOf(contour).forEach(([x, y]) => expect(Math.hypot(readA(x), readB(y))).toBeCloseTo(1.5));
});
