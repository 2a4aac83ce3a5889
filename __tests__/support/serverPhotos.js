import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';

export const serverPhotoCount = ({ dataDir }) => readdirSync(join(dataDir, 'photos')).length;

/** The bytes of the photo that the server stored last. */
export function newestServerPhoto({ dataDir }) {
  const database = new Database(join(dataDir, 'server.db'));
  const file = database.prepare('SELECT file FROM photos ORDER BY rowid DESC').pluck().get();
  database.close();
  return readFileSync(join(dataDir, 'photos', file));
}
