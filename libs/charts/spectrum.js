import { WAVELENGTHS } from '../../constants/cie.js';
import { Palette } from '../../constants/theme.js';
import { t } from '../../i18n.js';
import { bottomLabels, frameOf, leftAxis, roundStep, scale, ticks, widened } from './axes.js';
import { path, polyline, rounded } from './shapes.js';

const BAND_RANGE = [WAVELENGTHS[0], WAVELENGTHS.at(-1)];
// Percent. A flatter curve than this would show only the instrument's noise.
const NARROWEST_SPAN = 1;

/** The strokes of the first curve and of the second. */
export const CURVE_STROKES = [
  { stroke: Palette.ink, strokeWidth: 1.5 },
  { stroke: Palette.action, strokeWidth: 1.5, strokeDasharray: '5 3' }
];

function percentAxis(percents, zoomed) {
  const low = Math.min(...percents, zoomed ? Infinity : 0);
  const high = Math.max(...percents, zoomed ? low + NARROWEST_SPAN : 100);
  const step = roundStep(high - low, zoomed ? 5 : 7);
  return { domain: widened([low, high], step), step };
}

/** A chart of one spectrum or two, from 0 to 100% or more, or `zoomed` to fit them. */
export function spectrumChart(spectra, { width, height, zoomed = false }) {
  const frame = frameOf({ width, height });
  const curves = spectra.map((spectrum) => Array.from(spectrum, (value) => 100 * value));
  const { domain, step } = percentAxis(curves.flat(), zoomed);
  const x = scale(BAND_RANGE, [frame.left, frame.right]);
  const y = scale(domain, [frame.bottom, frame.top]);
  const drawCurve = (curve, position) => {
    const points = WAVELENGTHS.map((nm, band) => [rounded(x(nm)), rounded(y(curve[band]))]);
    const style = CURVE_STROKES[position];
    return [
      ...path([polyline(points)], style),
      ...points.map(([cx, cy]) => ({ tag: 'circle', cx, cy, r: 2, fill: style.stroke }))
    ];
  };
  const [first] = curves;
  const at = (percent) => `${percent.toFixed(1)}%, ${WAVELENGTHS[first.indexOf(percent)]} nm`;
  return {
    width,
    height,
    label: t('Spectral curve, 400 to 700 nm. Lowest: {{lowest}}. Highest: {{highest}}.', {
      lowest: at(Math.min(...first)),
      highest: at(Math.max(...first))
    }),
    shapes: [
      ...leftAxis(frame, y, ticks(domain, step, { unit: '%' })),
      ...bottomLabels(frame, x, ticks(BAND_RANGE, 50)),
      ...curves.flatMap(drawCurve)
    ]
  };
}
