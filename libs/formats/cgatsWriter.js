import { WAVELENGTHS } from '../../constants/cie.js';
import { hasSpectrum } from '../color/index.js';
import { formatPercent, onOneLine } from './text.js';
import { CREATOR, writtenLab } from './written.js';

const OWN_FIELDS = { SAMPLE_CODE: 'code', BATCH_OF: 'batchOf', ORIGIN: 'origin' };
const BAND_FIELDS = WAVELENGTHS.map((nm) => `SPECTRAL_NM${nm}`);

const quoted = (text = '') => `"${onOneLine(text ?? '').replace(/"/g, '""')}"`;
const linesOf = (lines) => `${lines.join('\r\n')}\r\n`;

function* writeTable(rows, spectralConditions) {
  const { conditions } = writtenLab(rows[0].color, spectralConditions);
  const own = Object.keys(OWN_FIELDS).filter((field) =>
    rows.some(({ color }) => color[OWN_FIELDS[field]])
  );
  const bands = hasSpectrum(rows[0].color) ? BAND_FIELDS : [];
  const fields = ['SAMPLE_ID', 'SAMPLE_NAME', ...own, 'LAB_L', 'LAB_A', 'LAB_B', ...bands];
  const { illuminant = 'Unknown', observer = 'Unknown' } = conditions ?? {};
  yield linesOf([
    'CGATS.17',
    `ORIGINATOR\t"${CREATOR}"`,
    `CREATED\t"${new Date().toISOString().slice(0, 10)}"`,
    `WEIGHTING_FUNCTION\t"ILLUMINANT, ${illuminant}"`,
    `WEIGHTING_FUNCTION\t"OBSERVER, ${observer} degree"`,
    ...own.map((field) => `KEYWORD\t"${field}"`),
    `NUMBER_OF_FIELDS\t${fields.length}`,
    'BEGIN_DATA_FORMAT',
    fields.join('\t'),
    'END_DATA_FORMAT',
    `NUMBER_OF_SETS\t${rows.length}`,
    'BEGIN_DATA'
  ]);
  for (const { color, number } of rows) {
    const texts = [color.name, ...own.map((field) => color[OWN_FIELDS[field]])].map(quoted);
    // ArgyllCMS takes a field for whole numbers unless it has a decimal point.
    const lab = writtenLab(color, conditions).lab.map((value) =>
      Number.isInteger(value) ? value.toFixed(1) : value
    );
    const values = color.reflectance?.map(formatPercent) ?? [];
    yield linesOf([[number, ...texts, ...lab, ...values].join('\t')]);
  }
  yield linesOf(['END_DATA']);
}

/** A table has one set of fields and conditions, so Lab-only colors follow in their own. */
export function* writeCgats(colors, conditions) {
  const tables = new Map([['spectra', []]]);
  colors.forEach((color, index) => {
    const { illuminant, observer } = color.conditions ?? {};
    const key = hasSpectrum(color) ? 'spectra' : `${illuminant}/${observer}`;
    if (!tables.has(key)) tables.set(key, []);
    tables.get(key).push({ color, number: index + 1 });
  });
  for (const rows of tables.values()) if (rows.length > 0) yield* writeTable(rows, conditions);
}
