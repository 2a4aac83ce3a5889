import { readFileSync } from 'node:fs';
import { inspectionTimeline } from '../../../libs/database/inspections.js';
import { folderTimeline } from '../../../libs/database/exports.js';
import { listOwnLibraries, readOwnColors } from '../../../libs/database/ownLibraries.js';
import { exportRecords } from '../../../libs/export/exportRecords.js';
import { Cancelled } from '../../../libs/files/pace.js';
import { readColorFile, writeColorFile } from '../../../libs/formats/index.js';
import { importIntoFolder } from '../../../libs/import/folderImport.js';
import { importAsLibrary } from '../../../libs/import/libraryImport.js';
import { ALL_DATES } from '../../../libs/text/dates.js';
import { openFreshPhone, rowCount, sharedText } from '../../support/native/phone.js';
import { outsidePath, testWithOutsideData } from '../../support/outsideData.js';
import { patch } from '../../support/patches.js';
import { addColor, addInspection, addScan, specification } from '../../support/records.js';

const ME = 'me';
const D65_10 = { illuminant: 'D65', observer: 10 };
const DATE = '2026-03-04T05:06:07.000Z';
const NAVY = { name: 'Navy', code: '', reflectance: patch('orange') };
const lot = (name, color) => ({ name, reflectance: patch(color), batchOf: 'Navy', date: DATE });
const JOB = [NAVY, lot('Lot 1', 'orange'), lot('Lot 2', 'red')];

const read = (text) => readColorFile(new Uint8Array(Buffer.from(text)));
const fileOf = (colors, format = 'qtx') => read(writeColorFile(format, colors, D65_10));
const CHOICES = {
  folder: 'Job',
  asStandards: false,
  asInspections: true,
  specification: specification()
};
const bring = (contents, choices, task, userId = ME) =>
  importIntoFolder(userId, contents, { ...CHOICES, ...choices }, task);
const oldestFirst = async (timeline) => (await timeline.page({ userId: ME, limit: 100 })).reverse();
const exportQtx = async () => {
  await exportRecords({
    userId: ME,
    dataset: 'inspections',
    format: 'qtx',
    range: ALL_DATES,
    conditions: D65_10
  });
  return read(sharedText());
};

/** A signal that is aborted as soon as `table` has rows, which is in the middle of the transaction. */
const abortingOnceIn = (table) => ({
  get aborted() {
    return rowCount(table) > 0;
  }
});

beforeEach(() => openFreshPhone());

test('batches become imported inspections of their standard, with their dates', async () => {
  expect(await bring(fileOf(JOB))).toEqual({
    folder: 'Job',
    colors: 1,
    inspections: 2,
    known: 0,
    unjudged: 0
  });
  const [standard] = await oldestFirst(folderTimeline);
  expect(standard).toMatchObject({
    name: 'Navy',
    folder: 'Job',
    isStandard: true,
    specification: specification()
  });
  expect(standard.color).toEqual({ reflectance: patch('orange'), origin: 'imported' });
  const common = {
    standardId: standard.id,
    createdAt: expect.stringContaining('2026-03-04T05:06:07'),
    color: { origin: 'imported' }
  };
  expect(await oldestFirst(inspectionTimeline)).toMatchObject([
    { ...common, batchLabel: 'Lot 1', dE: 0, pass: true },
    { ...common, batchLabel: 'Lot 2', pass: false, failed: ['dE'] }
  ]);
});

test('a file brings only what is new, in whichever format, and another user gets it all', async () => {
  await bring(fileOf([...JOB, JOB[2]]));
  expect(rowCount('inspections')).toBe(3);
  expect(await bring(fileOf([...JOB, JOB[2], lot('Lot 3', 'cyan')], 'cxf'))).toMatchObject({
    colors: 0,
    inspections: 1,
    known: 4
  });
  expect(await bring(fileOf(JOB), {}, {}, 'other')).toMatchObject({ colors: 1, inspections: 2 });
});

test('batches measured here are not doubled when their file comes back', async () => {
  await bring(fileOf(JOB));
  await addInspection(ME, await addScan(ME), (await oldestFirst(folderTimeline))[0], {
    batchLabel: 'Mine'
  });
  expect(await bring(await exportQtx())).toMatchObject({ colors: 0, inspections: 0, known: 4 });
});

test('a color that came before as a plain one becomes the standard', async () => {
  await bring(fileOf([NAVY]), { asInspections: false, specification: undefined });
  expect(await oldestFirst(folderTimeline)).toMatchObject([
    { isStandard: false, specification: null }
  ]);
  await bring(fileOf(JOB));
  expect(await oldestFirst(folderTimeline)).toMatchObject([{ isStandard: true }]);
  expect(rowCount('inspections')).toBe(2);
});

test('a batch with no standard in its file is judged by the user’s own, or else saved as a color', async () => {
  expect(await bring(fileOf([JOB[1]]))).toMatchObject({ colors: 1, inspections: 0, unjudged: 1 });
  await addColor(ME, { name: 'Navy', specification: specification({ dE: 7 }) });
  await bring(fileOf([JOB[2]]));
  expect(await oldestFirst(inspectionTimeline)).toMatchObject([
    { specification: { tolerance: { dE: 7 } } }
  ]);
});

test('long names are shortened, and go back to the customer whole', async () => {
  const [standard, batch] = ['Standard', 'Batch'].map(
    (word) => `${word} ${'🎨 long '.repeat(12)}end`
  );
  await bring(
    fileOf([
      { ...NAVY, name: standard },
      { ...lot(batch, 'red'), batchOf: standard }
    ])
  );
  expect([...(await oldestFirst(folderTimeline))[0].name]).toHaveLength(60);
  expect([...(await oldestFirst(inspectionTimeline))[0].batchLabel]).toHaveLength(40);
  expect((await exportQtx()).colors).toMatchObject([
    { name: standard },
    { name: batch, batchOf: standard }
  ]);
});

test('a Lab standard is judged under its own conditions, and a demo color stays one', async () => {
  const conditions = { illuminant: 'A', observer: 2 };
  await bring(
    fileOf(
      [
        { name: 'Lab', lab: [50, 1, 2], conditions },
        { ...NAVY, origin: 'demo' }
      ],
      'csv'
    ),
    { asStandards: true }
  );
  expect(await oldestFirst(folderTimeline)).toMatchObject([
    { color: { lab: [50, 1, 2], conditions, origin: 'imported' }, specification: { conditions } },
    { color: { origin: 'demo' }, specification: { conditions: D65_10 } }
  ]);
});

test('an import that is cancelled half-way leaves nothing', async () => {
  const contents = fileOf(Array(500).fill(NAVY));
  await expect(bring(contents, {}, { signal: abortingOnceIn('savedColors') })).rejects.toThrow(
    Cancelled
  );
  const library = importAsLibrary(
    ME,
    contents,
    { name: 'Inks' },
    { signal: abortingOnceIn('ownLibraries') }
  );
  await expect(library).rejects.toThrow(Cancelled);
  expect([rowCount('savedColors'), rowCount('ownLibraries')]).toEqual([0, 0]);
});

test('a library is not doubled by its own file, and an update replaces its colors', async () => {
  const { libraryId } = await importAsLibrary(ME, fileOf(JOB), { name: 'Inks' });
  await importAsLibrary(ME, fileOf(JOB), { name: 'Inks' });
  await importAsLibrary(ME, fileOf([JOB[2]]), { name: 'Inks' });
  expect(await listOwnLibraries(ME)).toHaveLength(2);
  await importAsLibrary(ME, fileOf([NAVY]), { id: libraryId, name: 'Inks' });
  expect(await readOwnColors(ME, libraryId)).toMatchObject([{ name: 'Navy' }]);
});

testWithOutsideData('imported batches get the dE that Datacolor wrote beside them', async () => {
  const file = readFileSync(outsidePath('files/qtx/CTMAIL.QTX'));
  await bring(read(file), { specification: specification({ formula: 'dE76' }) });
  const theirs = [...file.toString().matchAll(/BAT_NAME=(.*)[^]*?CIE_DE=(.*)/g)];
  const ours = new Map(
    (await oldestFirst(inspectionTimeline)).map(({ scanNote, dE }) => [scanNote, dE])
  );
  expect(theirs).toHaveLength(7);
  for (const [, name, dE] of theirs) expect(Math.abs(ours.get(name) - dE)).toBeLessThan(0.12);
});
