import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { transformSync } from '@babel/core';

const BUILDS = {
  'linux x64': 'linux64',
  'darwin x64': 'osx',
  'darwin arm64': 'osx',
  'win32 x64': 'win64'
};
const build = BUILDS[`${process.platform} ${process.arch}`];

/** Meta builds the VM for these systems only. */
export const hasHermes = Boolean(build);

/** program.js as Metro bundles it for Android, in the older syntax that this VM knows. */
function bundleProgram(path) {
  const options =
    '--entry-file scripts/hermes/program.js --platform android --dev false --minify false';
  execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'export:embed', ...options.split(' '), '--bundle-output', path],
    { env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } }
  );
  return transformSync(readFileSync(path, 'utf8'), {
    filename: path,
    configFile: false,
    sourceType: 'script',
    compact: true,
    presets: [['babel-preset-expo', { enableBabelRuntime: false }]]
  }).code;
}

/** Runs program.js on `input` in a real Hermes VM, and gives its results. */
export function runInHermes(input) {
  const folder = mkdtempSync(join(tmpdir(), 'hermes-'));
  const script = join(folder, 'program.js');
  try {
    writeFileSync(script, `var INPUT = ${JSON.stringify(input)};\n${bundleProgram(script)}`);
    const hermes = `node_modules/hermes-engine-cli/${build}-bin/hermes`;
    return JSON.parse(execFileSync(hermes, ['-w', script], { encoding: 'utf8' }));
  } finally {
    rmSync(folder, { recursive: true });
  }
}
