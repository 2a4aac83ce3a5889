import { unpackPage } from '../libraries/pages.js';
import { selectRecords } from './rows.js';

const PAGES_PER_READ = 4;

/**
 * Reads the runs of a stored library. `sql` selects the `colors` of its pages at one version. Other
 * reads go between the pages, and it rejects if another version is swapped in meanwhile.
 */
export async function readRuns({ name, version, colorCount }, sql, params) {
  const runs = [];
  for (let page = 0, count = 0; count < colorCount; page += PAGES_PER_READ) {
    const rows = await selectRecords(`${sql} AND page >= ? ORDER BY page LIMIT ?`, [
      ...params,
      page,
      PAGES_PER_READ
    ]);
    if (rows.length === 0) throw new Error(`Version ${version} of ${name} is not installed`);
    for (const run of rows.flatMap((row) => unpackPage(row.colors))) {
      runs.push(run);
      count += run.names.length;
    }
  }
  return runs;
}
