import { WAVELENGTHS } from '../../constants/cie.js';
import { conditionsOf, spectrumToXyz } from '../color/index.js';
import { formatPercent, onOneLine } from './text.js';

// A reader drops one comma from a line's end, and takes a closing bracket there for a title's.
const textValue = (text) => onOneLine(text).replace(/[,\]]$/, '$&,');

function measurementLines(prefix, { code, origin, date, reflectance }, conditions) {
  const { illuminant, observer } = conditionsOf(conditions);
  const [X, Y, Z] = spectrumToXyz(reflectance, conditions).map((value) => value.toFixed(6));
  return [
    `DATETIME=${Math.floor((date ? Date.parse(date) : Date.now()) / 1000)},`,
    `REFLPOINTS=${WAVELENGTHS.length},`,
    'REFLINTERVAL=10,',
    `REFLLOW=${WAVELENGTHS[0]},`,
    'VIEWING=%R',
    `R=${reflectance.map(formatPercent).join(',')},`,
    `CORD_ILLUM=${illuminant}/${observer} deg`,
    `X=${X},`,
    `Y=${Y},`,
    `Z=${Z},`,
    code && `CODE=${textValue(code)}`,
    origin && `ORIGIN=${origin}`
  ]
    .filter(Boolean)
    .map((line) => prefix + line);
}

export function* writeQtx(colors, conditions) {
  let standards = 0;
  let batches = 0;
  for (const color of colors) {
    const name = textValue(color.name);
    const head = color.batchOf
      ? [`[BATCH_DATA ${batches++}]`, `STD_NAME=${textValue(color.batchOf)}`, `BAT_NAME=${name}`]
      : [`[STANDARD_DATA ${standards++}]`, `STD_NAME=${name}`];
    if (!color.batchOf) batches = 0;
    const lines = measurementLines(color.batchOf ? 'BAT_' : 'STD_', color, conditions);
    yield `${[...head, ...lines].join('\r\n')}\r\n`;
  }
}
