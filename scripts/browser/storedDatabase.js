import Database from 'better-sqlite3';

// expo-sqlite keeps each database in a pool file of the browser's private storage, behind a header
// that starts with its path.
const HEADER_BYTES = 4096;

/** Runs in the page: reads the app's database as base64, or replaces it with `replacement`. */
async function accessPoolFile({ headerBytes, replacement }) {
  const root = await navigator.storage.getDirectory();
  for await (const handle of (await root.getDirectoryHandle('expo-sqlite')).values()) {
    const file = await handle.getFile();
    if (!(await file.slice(0, 512).text()).includes('companion.db\0')) continue;
    if (!replacement) return new Uint8Array(await file.slice(headerBytes).arrayBuffer()).toBase64();
    const header = await file.slice(0, headerBytes).arrayBuffer();
    const writable = await handle.createWritable();
    await writable.write(new Blob([header, Uint8Array.fromBase64(replacement)]));
    return writable.close();
  }
  throw new Error('The app has no database');
}

/**
 * Closes the app, calls `inspect` with its database in better-sqlite3, and starts the app again.
 * With `save`, the app starts on the changed database. Resolves to the result of `inspect`.
 */
export async function withStoredDatabase(page, inspect, { save = false } = {}) {
  const appUrl = page.url();
  await page.goto(new URL('/metadata.json', appUrl).href);
  const base64 = await page.evaluate(accessPoolFile, { headerBytes: HEADER_BYTES });
  const database = new Database(Buffer.from(base64, 'base64'));
  const result = inspect(database);
  if (save) {
    const replacement = database.serialize().toString('base64');
    await page.evaluate(accessPoolFile, { headerBytes: HEADER_BYTES, replacement });
  }
  database.close();
  await page.goto(appUrl);
  return result;
}
