import { chmodSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { MIGRATIONS } from './migrations.js';

function migrate(database, dataDir) {
  const version = database.pragma('user_version', { simple: true });
  if (version > MIGRATIONS.length) {
    throw new Error(`${database.name} was written by a newer release. Update the server`);
  }
  for (const migration of MIGRATIONS.slice(version)) migration(database, dataDir);
  database.pragma(`user_version = ${MIGRATIONS.length}`);
}

export const databasePath = (dataDir) => join(dataDir, 'server.db');

/** Opens DATA_DIR/server.db, creating it or bringing it up to date. */
export function openDatabase(dataDir) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Database(databasePath(dataDir));
  // It holds the signing secret and the password hashes.
  chmodSync(database.name, 0o600);
  database.pragma('journal_mode = WAL');
  // A write is on the disk before it is acknowledged, and a deleted row is overwritten.
  database.pragma('synchronous = FULL');
  database.pragma('secure_delete = ON');
  database.pragma('foreign_keys = ON');
  database.transaction(migrate).immediate(database, dataDir);
  return database;
}

/** Empties the write-ahead log, which holds deleted rows until then. */
export const scrubDeletedRows = (database) => database.pragma('wal_checkpoint(TRUNCATE)');
