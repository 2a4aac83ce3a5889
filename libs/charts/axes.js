import { formatFixed, formatSigned } from '../text/numbers.js';
import { caption, FONT_SIZE, path, segment, Stroke } from './shapes.js';

const LABEL_GAP = 5;
// Keeps a value that is a whole number of steps from taking one more through rounding.
const SLACK = 1e-9;

/** The least of 1, 2 or 5 times a power of ten that covers `span` in `most` steps. */
export function roundStep(span, most) {
  const power = 10 ** Math.floor(Math.log10(span / most));
  return power * [1, 2, 5, 10].find((factor) => factor * power * most >= span * (1 - SLACK));
}

/** The multiples of `step` from `low` to `high`. */
export function multiples(low, high, step) {
  const first = Math.ceil(low / step - SLACK);
  const count = Math.floor(high / step + SLACK) - first + 1;
  return Array.from({ length: count }, (_, position) => (first + position) * step);
}

/** `[low, high]` widened to multiples of `step`. */
export const widened = ([low, high], step) => [
  Math.floor(low / step + SLACK) * step,
  Math.ceil(high / step - SLACK) * step
];

/** A function from a value to its pixel. A value beyond the domain stays at its edge. */
export function scale([low, high], [start, end]) {
  const pixelsPerUnit = (end - start) / (high - low);
  return (value) =>
    start + ((value < low ? low : value > high ? high : value) - low) * pixelsPerUnit;
}

/** Ticks `{ value, text }` at the multiples of `step`, with the decimals that it needs. */
export function ticks([low, high], step, { signed = false, unit = '' } = {}) {
  const decimals = Math.max(0, -Math.floor(Math.log10(step) + SLACK));
  const format = signed ? formatSigned : formatFixed;
  return multiples(low, high, step).map((value) => ({
    value,
    text: format(value, value === 0 ? 0 : decimals) + unit
  }));
}

const rules = (marks, outlineAt) => [
  ...path(marks.filter(({ value }) => value !== 0).map(outlineAt), Stroke.grid),
  ...path(marks.filter(({ value }) => value === 0).map(outlineAt), Stroke.axis)
];

/** Level grid lines across a frame `{ left, right, top, bottom }`, labelled on its left. */
export const leftAxis = ({ left, right }, y, marks) => [
  ...rules(marks, ({ value }) => segment(left, y(value), right, y(value))),
  ...marks.map(({ value, text }) => caption(text, left - LABEL_GAP, y(value), 'end'))
];

/** Labels under a frame. */
export const bottomLabels = ({ bottom }, x, marks) =>
  marks.map(({ value, text }) => caption(text, x(value), bottom + FONT_SIZE));

/** Upright grid lines across a frame. */
export const uprightRules = ({ top, bottom }, x, marks) =>
  rules(marks, ({ value }) => segment(x(value), top, x(value), bottom));

/** The plotting area of a chart, inside the room for its labels. */
export const frameOf = ({ width, height }) => ({
  left: 40,
  right: width - 14,
  top: 8,
  bottom: height - 20
});
