// Version 1, of release 0.1.0.
const TABLES = `CREATE TABLE settings (
     userId TEXT NOT NULL, key TEXT NOT NULL, value TEXT NOT NULL, PRIMARY KEY (userId, key)
   );
   CREATE TABLE instruments (
     serial TEXT PRIMARY KEY, device TEXT NOT NULL, lastUsed INTEGER NOT NULL
   );
   CREATE TABLE scans (
     id TEXT PRIMARY KEY, userId TEXT NOT NULL, deviceId TEXT NOT NULL, takenAt TEXT NOT NULL,
     reflectance TEXT NOT NULL, origin TEXT NOT NULL, note TEXT NOT NULL DEFAULT '',
     photoId TEXT, photoUrl TEXT,
     inspected INTEGER NOT NULL DEFAULT 0, trashed INTEGER NOT NULL DEFAULT 0
   );
   CREATE INDEX scansByTime ON scans (userId, trashed, takenAt, id);
   CREATE INDEX scansByInspection ON scans (userId, trashed, inspected, takenAt, id);
   CREATE INDEX scansByPhoto ON scans (photoId) WHERE photoId IS NOT NULL;
   CREATE TABLE savedColors (
     id TEXT PRIMARY KEY, userId TEXT NOT NULL, name TEXT NOT NULL, folder TEXT NOT NULL,
     reflectance TEXT NOT NULL, origin TEXT NOT NULL, isStandard INTEGER NOT NULL,
     toleranceDE REAL NOT NULL, toleranceFormula TEXT NOT NULL, formulaChosen INTEGER NOT NULL,
     sourceScanId TEXT, note TEXT NOT NULL, photoId TEXT, photoUrl TEXT, updatedAt TEXT NOT NULL
   );
   CREATE INDEX savedColorsByTime ON savedColors (userId, updatedAt, id);
   CREATE TABLE inspections (
     id TEXT PRIMARY KEY, userId TEXT NOT NULL, createdAt TEXT NOT NULL,
     scanId TEXT NOT NULL, scanNote TEXT NOT NULL, reflectance TEXT NOT NULL, origin TEXT NOT NULL,
     standardId TEXT NOT NULL REFERENCES savedColors (id), standardName TEXT NOT NULL,
     standardReflectance TEXT NOT NULL, standardOrigin TEXT NOT NULL,
     illuminant TEXT NOT NULL, observer INTEGER NOT NULL, formula TEXT NOT NULL,
     tolerance REAL NOT NULL, dE REAL NOT NULL, pass INTEGER NOT NULL,
     batchLabel TEXT NOT NULL, note TEXT NOT NULL
   );
   CREATE INDEX inspectionsByTime ON inspections (userId, createdAt, id);
   CREATE INDEX inspectionsByStandard ON inspections (standardId, createdAt);
   CREATE TABLE libraries (id TEXT PRIMARY KEY, description TEXT NOT NULL);
   CREATE TABLE libraryPages (
     libraryId TEXT NOT NULL REFERENCES libraries (id) ON DELETE CASCADE,
     page INTEGER NOT NULL, colors TEXT NOT NULL, PRIMARY KEY (libraryId, page)
   );
   CREATE TABLE jobs (
     id TEXT PRIMARY KEY, userId TEXT NOT NULL, type TEXT NOT NULL, subject TEXT NOT NULL,
     attempts INTEGER NOT NULL DEFAULT 0, runAt INTEGER NOT NULL DEFAULT 0,
     error TEXT, refused INTEGER NOT NULL DEFAULT 0, UNIQUE (userId, subject)
   );`;

export const createFirstTables = (db) => db.execAsync(TABLES);
