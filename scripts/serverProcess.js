import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const addressOf = (child, readLog) =>
  new Promise((resolve, reject) => {
    let output = '';
    child.stdout.on('data', (chunk) => {
      output += chunk;
      const [, address] = output.match(/ready at (\S+)\n/) ?? [];
      if (address) resolve(address);
    });
    child.on('error', reject);
    child.on('close', () => reject(new Error(`The server did not start: ${readLog()}`)));
  });

/**
 * Runs the server's `entry` file as a child process on a free loopback port, with a temporary
 * DATA_DIR and sandbox billing. It takes settings from `env` alone, not from the shell or .env.
 * `kill()` is a SIGKILL, `restart()` keeps the port and the data, and `stop()` removes the data.
 */
export async function startServerProcess(entry, env = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'colour-companion-'));
  const settings = { PORT: '0', DATA_DIR: folder, SANDBOX_BILLING: '1', ...env };
  let child;
  let log = '';

  async function launch() {
    child = spawn(process.execPath, [entry], { cwd: folder, env: settings });
    child.stderr.on('data', (chunk) => (log += chunk));
    const address = await addressOf(child, () => log);
    settings.PORT = address.split(':').pop();
    return address;
  }

  async function kill() {
    if (child.exitCode !== null || child.signalCode !== null) return;
    child.kill('SIGKILL');
    await once(child, 'exit');
  }

  async function restart() {
    await kill();
    await launch();
  }

  async function stop() {
    await kill();
    rmSync(folder, { recursive: true, force: true });
  }

  try {
    const url = await launch();
    const dataDir = settings.DATA_DIR;
    return { url, dataDir, kill, restart, stop, pid: () => child.pid, log: () => log };
  } catch (error) {
    await stop();
    throw error;
  }
}
