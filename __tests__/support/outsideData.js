import { existsSync } from 'node:fs';
import path from 'node:path';

// Other people's test data, which the project may read but not hold.
const folder = path.resolve(process.env.OUTSIDE_DATA_DIR ?? '../shared/outside');

export const outsidePath = (name) => path.join(folder, name);

/** Like `test`, but skipped where the outside data is missing, unless that is required. */
export const testWithOutsideData =
  existsSync(folder) || process.env.REQUIRE_OUTSIDE_DATA ? test : test.skip;
