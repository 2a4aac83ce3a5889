import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

/** Runs `colour-companion` to its end in `dataDir`, as `{ status, stdout, stderr }`. */
export const runCompanion = (dataDir, ...args) =>
  spawnSync(process.execPath, [join(__dirname, '../../../bin/colour-companion.js'), ...args], {
    cwd: dataDir,
    env: { DATA_DIR: dataDir, PORT: '0' },
    encoding: 'utf8'
  });
