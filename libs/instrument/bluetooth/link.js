import { fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { BleErrorCode } from 'react-native-ble-plx';
import { reportError, reporting } from '../../errors/reportError.js';
import { BATTERY, batteryPercent } from './battery.js';

const CONNECT_TIMEOUT_MS = 10000;
/** As in the captures. A spectrum then fits one notification. */
const PREFERRED_MTU = 244;
const { CharacteristicNotFound, DeviceNotConnected, ServiceNotFound } = BleErrorCode;

/** A `catch` handler that gives null, and reports any error but the `expected` ones. */
const reportingUnless = (expected, doing) => (error) => {
  if (!expected.includes(error.errorCode)) reportError(error, doing);
  return null;
};

/** Makes a transport's `open(id, { gatt, onBytes, onLost })`. */
export function createLinkOpener(getManager) {
  // ble-plx cancels by device, so a closing link must finish before the next one to it opens.
  const closings = new Map();

  return function open(id, { gatt, onBytes, onLost }) {
    const manager = getManager();
    const address = [id, gatt.service, gatt.characteristic];
    const subscriptions = [];
    let closed = false;

    const lose = (error) => closed || onLost(error);
    const cancel = () =>
      manager
        .cancelDeviceConnection(id)
        .catch(reportingUnless([DeviceNotConnected], 'Disconnecting'));

    function requireOpen() {
      if (closed) throw new Error(`The link to ${id} is closed`);
    }

    function onNotification(error, characteristic) {
      if (error) lose(error);
      else if (!closed && characteristic.value) onBytes(toByteArray(characteristic.value));
    }

    async function connect() {
      await closings.get(id);
      requireOpen();
      await manager.connectToDevice(id, { timeout: CONNECT_TIMEOUT_MS });
    }

    async function subscribe() {
      requireOpen();
      // Not sooner: Android also reports the end of an earlier, cancelled attempt.
      subscriptions.push(manager.onDeviceDisconnected(id, lose));
      // Not as an option of connecting, where a refusal would fail the connection. iOS asks by itself.
      if (Platform.OS === 'android') {
        await manager.requestMTUForDevice(id, PREFERRED_MTU).catch(reporting('Raising the MTU'));
      }
      await manager.discoverAllServicesAndCharacteristicsForDevice(id);
      requireOpen();
      subscriptions.push(manager.monitorCharacteristicForDevice(...address, onNotification));
    }

    const connecting = connect();

    function close() {
      if (closed) return;
      closed = true;
      subscriptions.forEach((subscription) => subscription.remove());
      // An attempt that has not yet reached the radio survives the first cancel. One that
      // failed has said so through `ready`.
      const closing = cancel().then(() => connecting.then(cancel, () => null));
      closings.set(id, closing);
    }

    async function readBattery() {
      const level = await manager
        .readCharacteristicForDevice(id, BATTERY.service, BATTERY.characteristic)
        .catch(reportingUnless([ServiceNotFound, CharacteristicNotFound], 'Reading the battery'));
      return level && batteryPercent(toByteArray(level.value));
    }

    const write = (bytes) =>
      manager.writeCharacteristicWithoutResponseForDevice(...address, fromByteArray(bytes));

    return { ready: connecting.then(subscribe), write, readBattery, close };
  };
}
