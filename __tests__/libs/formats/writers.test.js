import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import * as fc from 'fast-check';
import { ILLUMINANTS, OBSERVERS } from '../../../libs/color/index.js';
import { colorsLeftOut, writeColorFile } from '../../../libs/formats/index.js';
import { outsidePath, testWithOutsideData } from '../../support/outsideData.js';
import { patch, patchLab } from '../../support/patches.js';
import { D50_2, D65_10, read } from './support.js';

const AWKWARD = [
  ...[
    '007',
    '1E3',
    '-',
    'n/a',
    'Total',
    'Max',
    'END_DATA',
    'BEGIN_DATA',
    '#1',
    'Lot #5 ',
    'L',
    '400'
  ],
  ...['=1+1', "'=x", '12" tile', '"', 'a, b;', ',', '<b>&amp;', '<!--', ']]>', '[BATCH_DATA 1]'],
  ...['STD_R=1', 'Illuminant A', 'Crème', '红色', '🎨', '\\', '{{line}}', '__proto__', ' ']
];
const text = fc
  .array(fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ maxLength: 5 })), { maxLength: 3 })
  .map((parts) => parts.join('').trim());
const name = text.filter(Boolean);
const conditions = fc.record(
  { illuminant: fc.constantFrom(...ILLUMINANTS), observer: fc.constantFrom(...OBSERVERS) },
  { noNullPrototype: true }
);
const decimal = (min, max) => fc.integer({ min: min * 1e6, max: max * 1e6 }).map((n) => n / 1e6);
const spectrum = fc
  .constantFrom(0.01, 0.03, 1, 3)
  .chain((peak) => fc.array(decimal(0, peak), { minLength: 31, maxLength: 31 }));
const color = fc.oneof(
  fc.record(
    { name, code: text, reflectance: spectrum, batchOf: name },
    { requiredKeys: ['name', 'code', 'reflectance'] }
  ),
  fc.record({
    name,
    code: text,
    lab: fc.tuple(decimal(0, 100), decimal(-128, 128), decimal(-128, 128)),
    conditions: fc.option(conditions)
  })
);

test.each(['cxf', 'cgats', 'qtx', 'csv'])(
  '%s reads back the same, with awkward names',
  (format) => {
    const readsBack = (colors, under) => {
      const leftOut = colorsLeftOut(format, colors);
      expect(leftOut).toEqual(format === 'qtx' ? colors.filter(({ lab }) => lab) : []);
      fc.pre(leftOut.length < colors.length);
      const found = read(writeColorFile(format, colors, under));
      expect(found.colors).toEqual(colors.filter((each) => !leftOut.includes(each)));
      expect(found.notes).toEqual([]);
    };
    fc.assert(fc.property(fc.array(color, { minLength: 1, maxLength: 6 }), conditions, readsBack), {
      seed: 15,
      numRuns: Number(process.env.PROPERTY_RUNS ?? 200)
    });
  }
);

const SPECTRA = [
  { name: 'Crème <12">', code: '007', reflectance: patch('orange'), origin: 'demo' },
  { name: '2', code: '', reflectance: patch('cyan'), batchOf: 'Crème <12">' }
];
const LAB_ONLY = { name: 'Typed', code: '', lab: [50, 0, -2.5], conditions: D65_10 };

test.each(['cxf', 'cgats', 'qtx', 'csv'])(
  '%s keeps an origin, and a line break does no harm',
  (format) => {
    const { colors, details } = read(
      writeColorFile(format, [{ ...SPECTRA[0], name: 'a\nb' }], D50_2)
    );
    expect(colors[0].name).toMatch(/^a\sb$/);
    expect(details[0].origin).toBe('demo');
  }
);

test('QTX says when it can hold none of the colors', () => {
  expect(() => writeColorFile('qtx', [LAB_ONLY], D50_2)).toThrow('QTX holds only spectra');
});

testWithOutsideData('CxF is valid by the CxF3 schema', async () => {
  const { validateXML } = require('xmllint-wasm');
  const colors = [...SPECTRA, LAB_ONLY, { ...LAB_ONLY, conditions: null }];
  const { errors } = await validateXML({
    xml: writeColorFile('cxf', colors, D50_2),
    schema: readFileSync(outsidePath('files/cxf/schema/CxF3_Core.xsd'), 'utf8')
  });
  expect(errors).toEqual([]);
});

describe('ArgyllCMS', () => {
  const folder = mkdtempSync(join(tmpdir(), 'argyll-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  const testWithArgyll = process.env.CI || !spawnSync('txt2ti3').error ? test : test.skip;

  testWithArgyll.each([
    ['cxf', 'cxf2ti3', 'cie'],
    ['cgats', 'txt2ti3', 'ti3']
  ])('reads our %s with %s', (format, program, extension) => {
    writeFileSync(join(folder, 'ours'), writeColorFile(format, SPECTRA, D50_2));
    execFileSync(program, ['ours', format], { cwd: folder });
    const lines = readFileSync(join(folder, `${format}.${extension}`), 'utf8').split('\n');
    const fields = lines[lines.indexOf('BEGIN_DATA_FORMAT') + 1].trim().split(' ');
    const cells = lines[lines.indexOf('BEGIN_DATA') + 2].trim().split(' ');
    const valuesOf = (prefix) => cells.filter((_, n) => fields[n].startsWith(prefix)).map(Number);
    expect(valuesOf('SPEC_')).toEqual(patch('cyan').map((value) => expect.closeTo(value * 100, 4)));
    expect(valuesOf('LAB_')).toEqual(
      patchLab('cyan', 'D50', 2).map((value) => expect.closeTo(value, 3))
    );
  });
});
