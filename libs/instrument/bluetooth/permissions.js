import { PermissionsAndroid, Platform } from 'react-native';
import { reporting } from '../../errors/reportError.js';

const FIRST_API_WITH_NEARBY_DEVICES = 31;

/** iOS has none to ask for: it prompts by itself, and answers through the adapter's state. */
function runtimePermissions() {
  if (Platform.OS !== 'android') return [];
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= FIRST_API_WITH_NEARBY_DEVICES
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

/** Whether the app may use Bluetooth, as far as runtime permissions go. Never prompts. */
export async function hasPermissions() {
  const checks = runtimePermissions().map((permission) => PermissionsAndroid.check(permission));
  return Promise.all(checks).then(
    (grants) => grants.every(Boolean),
    reporting('Checking the Bluetooth permissions', false)
  );
}

/** Shows Android's prompt. A prompt that fails is a refusal, which `hasPermissions` then shows. */
export async function askForPermissions() {
  const permissions = runtimePermissions();
  if (permissions.length > 0)
    await PermissionsAndroid.requestMultiple(permissions).catch(
      reporting('Asking for the Bluetooth permissions')
    );
}
