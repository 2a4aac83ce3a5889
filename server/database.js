import { chmodSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';

// Append only: a database at version n has run the first n of these.
const MIGRATIONS = [
  `CREATE TABLE secrets (name TEXT PRIMARY KEY, value BLOB NOT NULL) STRICT;
   CREATE TABLE users (
     id TEXT PRIMARY KEY,
     provider TEXT NOT NULL,
     subject TEXT NOT NULL,
     email TEXT NOT NULL,
     passwordHash TEXT,
     createdAt TEXT NOT NULL,
     premium INTEGER NOT NULL DEFAULT 0,
     premiumExpiresAt TEXT,
     UNIQUE (provider, subject)
   ) STRICT;
   CREATE TABLE photos (
     userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
     id TEXT NOT NULL,
     file TEXT NOT NULL UNIQUE,
     contentType TEXT NOT NULL,
     PRIMARY KEY (userId, id)
   ) STRICT;`
];

function migrate(database) {
  const version = database.pragma('user_version', { simple: true });
  if (version > MIGRATIONS.length) {
    throw new Error(`${database.name} was written by a newer release. Update the server`);
  }
  for (const migration of MIGRATIONS.slice(version)) database.exec(migration);
  database.pragma(`user_version = ${MIGRATIONS.length}`);
}

/** Opens DATA_DIR/server.db, creating it or bringing it up to date. */
export function openDatabase(dataDir) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Database(join(dataDir, 'server.db'));
  // It holds the signing secret and the password hashes.
  chmodSync(database.name, 0o600);
  database.pragma('journal_mode = WAL');
  // A write is on the disk before it is acknowledged, and a deleted row is overwritten.
  database.pragma('synchronous = FULL');
  database.pragma('secure_delete = ON');
  database.pragma('foreign_keys = ON');
  database.transaction(migrate).immediate(database);
  return database;
}
