import { runCommand } from '../server/runCommand.js';
import { serveAppAndApi } from '../server/serve.js';
import { ensureWebBuild } from './webBuild.js';

await runCommand(ensureWebBuild);
await runCommand(serveAppAndApi);
