import { copyFileSync, cpSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { migrate } from '../../../libs/database/migrations/index.js';
import { patch, patchLab } from '../../support/patches.js';

const AWKWARD_TOLERANCE = 0.1 + 0.2;
// More than the migration takes in one page.
const INSPECTIONS = 520;

let root;
beforeAll(() => (root = mkdtempSync(join(tmpdir(), 'migration-'))));
afterAll(() => rmSync(root, { recursive: true }));

const open = (name) => new Database(join(root, name, 'app.db'));

/** The calls of expo-sqlite that a migration makes. `afterWrite` runs after each change. */
function asExpoDatabase(database, afterWrite = () => {}) {
  const whole = (params) =>
    params.map((value) => (Number.isInteger(value) ? BigInt(value) : value));
  return {
    getFirstAsync: async (sql, params = []) => database.prepare(sql).get(whole(params)) ?? null,
    getAllAsync: async (sql, params = []) => database.prepare(sql).all(whole(params)),
    runAsync: async (sql, params = []) => afterWrite(database.prepare(sql).run(whole(params))),
    execAsync: async (sql) => afterWrite(database.exec(sql)),
    async withTransactionAsync(task) {
      database.exec('BEGIN');
      await task();
      database.exec('COMMIT');
    }
  };
}

/** The database of release 0.1.0, with more kinds of record than its user had made. */
function openUsedRelease(name) {
  mkdirSync(join(root, name));
  copyFileSync('__tests__/data/releases/0.1.0/app.db', join(root, name, 'app.db'));
  const database = open(name);
  const copy = (table, changes) => {
    const row = { ...database.prepare(`SELECT * FROM ${table}`).get(), ...changes };
    const names = Object.keys(row).map((column) => `@${column}`);
    database.prepare(`INSERT INTO ${table} VALUES (${names})`).run(row);
  };
  const plain = { isStandard: 0, formulaChosen: 0, toleranceDE: 1 };
  database.transaction(() => {
    copy('savedColors', { id: 'used', toleranceFormula: 'CMC21', toleranceDE: AWKWARD_TOLERANCE });
    copy('savedColors', { id: 'unused' });
    copy('savedColors', { id: 'plain', ...plain });
    copy('savedColors', { id: 'tolerant', ...plain, toleranceDE: 3 });
    for (let n = 0; n < INSPECTIONS; n++) {
      const isLast = n === INSPECTIONS - 1;
      copy('inspections', {
        id: `batch-${n}`,
        standardId: 'used',
        // The clock was ahead for all but the last.
        createdAt: isLast ? '2027-01-01T00:00:00.000Z' : '2028-01-01T00:00:00.000Z',
        reflectance: JSON.stringify(patch('red')),
        illuminant: isLast ? 'F2' : 'D50',
        observer: 2,
        dE: n / 7,
        pass: n % 2
      });
    }
  })();
  return database;
}

const rowsOf = (database, table) => database.prepare(`SELECT * FROM ${table} ORDER BY id`).all();
const recordsOf = (database) =>
  ['scans', 'savedColors', 'inspections'].map((table) => rowsOf(database, table));

test('every verdict, figure and spectrum of release 0.1.0 is kept to the last digit', async () => {
  const database = openUsedRelease('verdicts');
  const before = rowsOf(database, 'inspections');
  await migrate(asExpoDatabase(database));
  const after = rowsOf(database, 'inspections');

  expect(
    after.map((row) => {
      const { conditions, tolerance } = JSON.parse(row.specification);
      const [sample, standard] = [row.color, row.standardColor].map((text) => JSON.parse(text));
      const kept = Object.keys(before[0]).map((column) => [column, row[column]]);
      return {
        ...Object.fromEntries(kept),
        ...conditions,
        formula: tolerance.formula,
        tolerance: tolerance.dE,
        reflectance: JSON.stringify(sample.reflectance),
        origin: sample.origin,
        standardReflectance: JSON.stringify(standard.reflectance),
        standardOrigin: standard.origin
      };
    })
  ).toEqual(before);
  const last = after.find(({ id }) => id === `batch-${INSPECTIONS - 1}`);
  const [dL, da, db] = patchLab('red', 'F2', 2).map((value, axis) =>
    expect.closeTo(value - patchLab('orange', 'F2', 2)[axis], 6)
  );
  expect(JSON.parse(last.differences)).toMatchObject({ dL, da, db });
  expect(database.pragma('foreign_key_check')).toEqual([]);
});

test('a standard takes the conditions of its last inspection, else the preferences', async () => {
  const database = openUsedRelease('standards');
  await migrate(asExpoDatabase(database));
  const specification = (id) =>
    JSON.parse(rowsOf(database, 'savedColors').find((row) => row.id === id).specification);

  expect(specification('used')).toEqual({
    conditions: { illuminant: 'F2', observer: 2 },
    tolerance: { formula: 'CMC21', factors: {}, dE: AWKWARD_TOLERANCE, limits: {} }
  });
  expect(specification('unused').conditions).toEqual({ illuminant: 'A', observer: 10 });
  expect(specification('tolerant').tolerance.dE).toBe(3);
  expect(specification('plain')).toBeNull();
});

test('a migration that is killed after any of its writes finishes at the next start', async () => {
  const database = openUsedRelease('killed');
  // A small cache makes SQLite write into the file before it commits.
  database.pragma('cache_size = 2');
  const kills = [];
  function keepWhatAKillWouldLeave() {
    kills.push(`killed-${kills.length}`);
    cpSync(join(root, 'killed'), join(root, kills.at(-1)), { recursive: true });
  }
  await migrate(asExpoDatabase(database, keepWhatAKillWouldLeave));

  expect(kills.length).toBeGreaterThan(5);
  for (const name of kills) {
    const restarted = open(name);
    await migrate(asExpoDatabase(restarted));
    expect(recordsOf(restarted)).toEqual(recordsOf(database));
  }
});
