// A chart is `{ width, height, label, shapes }`, where `label` is its text alternative. A shape is
// an SVG element as `{ tag, text?, ...attributes }`, which the app and the report both draw.
import { Palette } from '../../constants/theme.js';

export const FONT_SIZE = 12;

export const Stroke = {
  grid: { stroke: Palette.divider },
  axis: { stroke: Palette.outline },
  trace: { stroke: Palette.muted, strokeLinejoin: 'round' },
  tolerance: { stroke: Palette.ink, strokeWidth: 1.25 },
  limit: { stroke: Palette.fail, strokeWidth: 1.25, strokeDasharray: '5 3' }
};

export const rounded = (pixels) => Math.round(pixels * 10) / 10;

export const point = (x, y) => `${rounded(x)} ${rounded(y)}`;
export const segment = (x1, y1, x2, y2) => `M${point(x1, y1)}L${point(x2, y2)}`;
export const polyline = (points) => `M${points.map(([x, y]) => point(x, y)).join('L')}`;

/** One element for any number of outlines, since each element is a native view on a phone. */
export const path = (outlines, style) =>
  outlines.length > 0 ? [{ tag: 'path', d: outlines.join(''), fill: 'none', ...style }] : [];

/** Text whose middle is at the height `y`. */
export const caption = (text, x, y, textAnchor = 'middle') => ({
  tag: 'text',
  text,
  x: rounded(x),
  y: rounded(y + FONT_SIZE / 3),
  textAnchor,
  fill: Palette.muted,
  fontSize: FONT_SIZE,
  fontFamily: 'sans-serif'
});
