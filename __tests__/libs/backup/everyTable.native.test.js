import { randomUUID } from 'node:crypto';
import { fieldsOf, TABLES } from '../../../libs/backup/format.js';
import { PHONE_TABLES, USER_TABLES } from '../../../libs/database/tables.js';
import { wipeUser } from '../../../libs/database/wipe.js';
import { openFreshPhone, rowCount } from '../../support/native/phone.js';
import { disk } from '../../support/native/sqlite.js';
import { addEverything, backUp, restore } from './support.js';

const [ann, bob] = [randomUUID(), randomUUID()];

const allTables = () =>
  disk.database.prepare("SELECT name FROM sqlite_master WHERE type = 'table'").pluck().all();
const columnsOf = (table) => disk.database.pragma(`table_info(${table})`).map(({ name }) => name);
const rowsOf = (userId, table) =>
  disk.database.prepare(`SELECT count(*) FROM ${table} WHERE userId = ?`).pluck().get(userId);

beforeEach(async () => {
  await openFreshPhone();
  await addEverything(ann);
});

test('account deletion knows every table, and empties each', async () => {
  const usersTables = allTables().filter((table) => columnsOf(table).includes('userId'));
  expect([...USER_TABLES].sort()).toEqual(usersTables.sort());
  expect([...USER_TABLES, ...PHONE_TABLES].sort()).toEqual(allTables().sort());
  await wipeUser(ann);
  expect(allTables().filter(rowCount)).toEqual([]);
});

// A new table fails this until addEverything fills it and a backup carries it.
test('a backup carries rows of every table but those that belong to the phone', async () => {
  const file = await backUp(ann);
  const tables = allTables().filter((table) => !PHONE_TABLES.includes(table));
  const counts = tables.map((table) => [table, rowsOf(ann, table)]);
  expect(counts.filter(([, count]) => count === 0)).toEqual([]);
  await openFreshPhone();
  await restore(bob, file, { phonePreferences: {} });
  expect(tables.map((table) => [table, rowsOf(bob, table)])).toEqual(counts);
});

test.each(TABLES)('a backup carries every column of %s', (table) => {
  const ofThisPhone = ['userId', 'photoUrl', 'trashed'];
  const columns = columnsOf(table).filter((name) => !ofThisPhone.includes(name));
  expect(fieldsOf(table).sort()).toEqual(columns.sort());
});
