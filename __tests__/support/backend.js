import { join } from 'node:path';
import { startServerProcess } from '../../scripts/serverProcess.js';

/**
 * Runs the real server, as `{ url, dataDir, kill, restart, stop, log }`. `env` adds settings, such
 * as TOKEN_TTL_SECONDS. With `web` it also serves the app that `node scripts/build.js` has built.
 */
export function startBackend({ env, web = false } = {}) {
  const entry = web ? 'bin/colour-companion.js' : 'server/main.js';
  return startServerProcess(join(__dirname, '../..', entry), env);
}
