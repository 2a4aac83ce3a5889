import { runCommand } from './runCommand.js';
import { serveApi } from './serve.js';

await runCommand(serveApi);
