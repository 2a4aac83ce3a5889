// Checks what can be checked of the phone apps without a platform SDK: their permissions, backup
// rules and scene manifest, that every native module is linked, and that both bundle. Everything is
// written to a temporary folder.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import { ROOT } from '../server/root.js';

const require = createRequire(import.meta.url);
const { IOSConfig, XML } = require('expo/config-plugins');
const { dependencies, devDependencies } = require('../package.json');

const PACKAGES = Object.keys({ ...dependencies, ...devDependencies });
const PLATFORMS = ['android', 'ios'];

/** Each permission that the app needs, and the last API level to which it is limited. */
const ANDROID_PERMISSIONS = {
  ACCESS_COARSE_LOCATION: '30',
  ACCESS_FINE_LOCATION: '30',
  ACCESS_NETWORK_STATE: 'any',
  BLUETOOTH: '30',
  BLUETOOTH_ADMIN: '30',
  BLUETOOTH_CONNECT: 'any',
  BLUETOOTH_SCAN: 'any',
  CAMERA: 'any',
  INTERNET: 'any',
  VIBRATE: 'any',
  WRITE_EXTERNAL_STORAGE: '28'
};

const IOS_USAGE_TEXTS = {
  NSBluetoothAlwaysUsageDescription: /spectrophotometer/,
  NSCameraUsageDescription: /photo of a sample/,
  // The development client's own, which it strips from release builds.
  NSLocalNetworkUsageDescription: /Expo Dev Launcher/,
  NSPhotoLibraryUsageDescription: /photo that you choose/
};

const NOT_SOURCES = /^(\..*|node_modules|android|ios|dist|coverage|reports|__tests__)$/;

/** Runs one of Expo's programs, and returns what it printed. */
function expo(program, folder, ...args) {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${program}`), ...args], {
    cwd: folder,
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'pipe', 'inherit']
  });
}

/** Expo's commands write into the project, so they run on a copy. */
function copyProject(folder) {
  for (const name of fs.readdirSync(ROOT).filter((entry) => !NOT_SOURCES.test(entry))) {
    fs.cpSync(path.join(ROOT, name), path.join(folder, name), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
}

async function permissionsIn(file) {
  const { manifest } = await XML.readXMLAsync({ path: file });
  return ['uses-permission', 'uses-permission-sdk-23']
    .flatMap((tag) => manifest?.[tag] ?? [])
    .map(({ $ }) => ({ ...$, name: $['android:name'].replace('android.permission.', '') }));
}

/** Where a library has both manifests, current Gradle takes the "New" one. */
const manifestOfLibrary = (name) =>
  ['AndroidManifestNew.xml', 'AndroidManifest.xml']
    .map((file) => path.join(ROOT, 'node_modules', name, 'android/src/main', file))
    .find(fs.existsSync);

async function checkAndroid(folder) {
  const libraries = PACKAGES.map(manifestOfLibrary).filter(Boolean);
  const manifests = [...libraries, path.join(folder, 'android/app/src/main/AndroidManifest.xml')];
  const entries = (await Promise.all(manifests.map(permissionsIn))).flat();
  // As in Gradle's merge, the app's own entry wins.
  const merged = new Map(entries.map((entry) => [entry.name, entry]));
  const asked = [...merged.values()]
    .filter((entry) => entry['tools:node'] !== 'remove')
    .map((entry) => [entry.name, entry['android:maxSdkVersion'] ?? 'any']);
  assert.deepEqual(Object.fromEntries(asked), ANDROID_PERMISSIONS);
  assert.equal(merged.get('BLUETOOTH_SCAN')['android:usesPermissionFlags'], 'neverForLocation');
  console.log(`Android: ${asked.length} permissions, as expected`);
}

async function checkAndroidBackup(folder) {
  const read = (file) =>
    XML.readXMLAsync({ path: path.join(folder, 'android/app/src/main', file) });
  const [{ $: application }] = (await read('AndroidManifest.xml')).manifest.application;
  const rulesAt = (name) => read(`${application[`android:${name}`].replace('@', 'res/')}.xml`);
  const { 'data-extraction-rules': since12 } = await rulesAt('dataExtractionRules');
  const { 'full-backup-content': upTo11 } = await rulesAt('fullBackupContent');
  assert.equal(application['android:allowBackup'], 'true');
  for (const rules of [upTo11, since12['cloud-backup'][0], since12['device-transfer'][0]]) {
    // Tokens are in the domain "sharedpref".
    const included = rules.include.map(({ $ }) => `${$.domain}/${$.path}`);
    assert.deepEqual(included, ['file/SQLite', 'file/photos']);
  }
  console.log('Android: backups hold the records and photos, and no tokens');
}

/** Whether a package ships code to be compiled for `platform`. */
function hasNativeCode(name, platform) {
  const holds = (folder, pattern) => {
    const full = path.join(ROOT, 'node_modules', name, folder);
    return fs.existsSync(full) && fs.readdirSync(full).some((file) => pattern.test(file));
  };
  if (platform === 'android') return holds('android', /^build\.gradle/);
  // React Native's own pods come from the Podfile.
  return name !== 'react-native' && ['.', 'ios'].some((folder) => holds(folder, /\.podspec$/));
}

function checkAutolinking(folder, platform) {
  const ask = (command) =>
    JSON.parse(expo('autolinking', folder, command, '--platform', platform, '--json'));
  const linked = [
    ...ask('resolve').modules.map(({ packageName }) => packageName),
    ...Object.keys(ask('react-native-config').dependencies)
  ];
  const native = PACKAGES.filter((name) => hasNativeCode(name, platform));
  assert.ok(native.includes('react-native-ble-plx') && native.includes('expo-sqlite'));
  const unlinked = native.filter((name) => !linked.includes(name));
  assert.deepEqual(unlinked, [], `Not linked for ${platform}: ${unlinked}`);
  console.log(`Autolinking sees all ${native.length} native modules for ${platform}`);
}

function checkIos(folder) {
  const plist = fs.readFileSync(IOSConfig.Paths.getInfoPlistPath(folder), 'utf8');
  const texts = [...plist.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>([^<]*)/g)];
  assert.deepEqual(texts.map(([, key]) => key).sort(), Object.keys(IOS_USAGE_TEXTS));
  texts.forEach(([, key, text]) => assert.match(text, IOS_USAGE_TEXTS[key]));
  assert.doesNotMatch(plist, /UIBackgroundModes/);
  assert.match(plist, /UIApplicationSceneManifest[^]*<string>EXExpoAppSceneDelegate</);
  // The scene delegate starts React Native through this protocol.
  assert.match(IOSConfig.Paths.getAppDelegate(folder).contents, /ExpoReactNativeFactoryProvider/);
  console.log(`iOS: a scene manifest and ${texts.length} usage texts, as expected`);
}

function checkBundles(folder) {
  // Hermes's compiler ships no binary for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const flags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  expo('cli', folder, 'export', ...flags, ...bytecode);
  const output = path.join(folder, 'dist');
  const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(output, 'metadata.json'), 'utf8'));
  for (const platform of PLATFORMS) {
    const { size } = fs.statSync(path.join(output, fileMetadata[platform].bundle));
    console.log(`The ${platform} bundle is ${(size / 1e6).toFixed(1)} MB`);
  }
}

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'native-builds-'));
try {
  copyProject(folder);
  expo('cli', folder, 'prebuild', '--no-install');
  await checkAndroid(folder);
  await checkAndroidBackup(folder);
  checkIos(folder);
  PLATFORMS.forEach((platform) => checkAutolinking(folder, platform));
  checkBundles(folder);
} finally {
  fs.rmSync(folder, { recursive: true, force: true });
}
