import Papa from 'papaparse';
import { annotateScan } from '../../../libs/database/scans.js';
import { exportRecords } from '../../../libs/export/exportRecords.js';
import { ALL_DATES } from '../../../libs/text/dates.js';
import { share } from '../../support/native/modules.js';
import { openFreshPhone, sharedText } from '../../support/native/phone.js';
import { patch, patchLab } from '../../support/patches.js';
import { reflectanceOf } from '../../support/readCsv.js';
import { addColor, addInspection, addScan, patchColor } from '../../support/records.js';

const ME = 'me';
const READERS = {
  csv: (text) =>
    Papa.parse(text, {
      header: true,
      skipEmptyLines: true,
      dynamicTyping: (column) => column !== 'date'
    }).data,
  json: JSON.parse
};
const run = (dataset, format, options) =>
  exportRecords(
    { userId: ME, dataset, format, range: ALL_DATES, conditions: { illuminant: 'A', observer: 2 } },
    options
  );

async function readBack(dataset, format) {
  await run(dataset, format);
  return READERS[format](sharedText());
}

beforeEach(() => openFreshPhone());

test.each(['csv', 'json'])('%s gives back every spectrum exactly, across pages', async (format) => {
  const scans = [];
  for (let n = 0; n < 450; n++) {
    const reflectance = patch('cyan').map((value, band) => (value * (n + 1)) / (451 + band));
    scans.unshift(
      await addScan(ME, {
        color: { reflectance, origin: 'measured' },
        takenAt: new Date(1e12 + n).toISOString()
      })
    );
  }
  await addScan('other');
  const rows = await readBack('scans', format);
  expect(rows.map((row) => [row.id, row.date, reflectanceOf(row)])).toEqual(
    scans.map((scan) => [scan.id, scan.takenAt, scan.color.reflectance])
  );
});

test('CSV starts with a byte order mark, and text stays text while negative numbers stay numbers', async () => {
  const plain = ['a, "b"', 'Crème\nbrûlée'];
  const formulas = ['=1+1', '=A1\n+2', '+1', '-x', '@sum'];
  for (const name of [...plain, ...formulas])
    await addColor(ME, { name, color: patchColor('cyan') });
  const rows = await readBack('savedColors', 'csv');
  expect(sharedText().startsWith('\ufeffid,date,name,L,a,b,illuminant,observer,R400,')).toBe(true);
  expect(rows.map(({ name }) => name).sort()).toEqual(
    [...plain, ...formulas.map((name) => `'${name}`)].sort()
  );
  expect(rows[0].a).toBeCloseTo(patchLab('cyan', 'A', 2)[1], 4);
  expect(Object.keys(rows[0]).slice(39)).toEqual([
    'folder',
    'isStandard',
    'toleranceDE',
    'toleranceFormula',
    'note',
    'origin'
  ]);
});

test('an inspection has Lab under the export’s conditions, and its verdict as recorded', async () => {
  const scan = await addScan(ME, { color: patchColor('red') });
  const { dE } = await addInspection(ME, scan, await addColor(ME), {
    batchLabel: 'B7',
    note: 'Wet'
  });
  const [row] = await readBack('inspections', 'json');
  expect(row.L).toBeCloseTo(patchLab('red', 'A', 2)[0], 4);
  expect(Object.entries(row).slice(39)).toEqual(
    Object.entries({
      standard: 'Orange',
      judgedIlluminant: 'D65',
      judgedObserver: 10,
      formula: 'dE2000',
      dE,
      tolerance: 1,
      pass: false,
      batchLabel: 'B7',
      note: 'Wet',
      origin: 'measured'
    })
  );
});

test('a scan is named by its note, and a demo scan always says that it is one', async () => {
  for (const origin of ['measured', 'demo']) {
    await addScan(ME, { color: patchColor('orange', origin) });
    await annotateScan(ME, {
      ...(await addScan(ME, { color: patchColor('orange', origin) })),
      note: 'Hall'
    });
  }
  const names = (await readBack('scans', 'json')).map(({ name }) => name);
  expect(names.sort()).toEqual(['Demo scan', 'Hall', 'Hall (demo)', 'Scan']);
});

test('an empty or cancelled export shares nothing', async () => {
  expect((await run('scans', 'csv')).count).toBe(0);
  await addScan(ME);
  expect((await run('scans', 'csv', { signal: { aborted: true } })).count).toBe(0);
  expect(share.open).not.toHaveBeenCalled();
});

test('a share sheet that is dismissed does not count as shared', async () => {
  await addScan(ME);
  share.open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });
  expect(await run('scans', 'csv')).toEqual({ count: 1, shared: false });
  expect(await run('scans', 'csv')).toEqual({ count: 1, shared: true });
});
