import { fromByteArray, toByteArray } from 'base64-js';
import { fullUUID } from 'react-native-ble-plx';

const CONNECT_TIMEOUT_MS = 10000;
const BATTERY_SERVICE = fullUUID('180F');
const BATTERY_LEVEL = fullUUID('2A19');

const ignore = () => {};

/** Makes a transport's `open(id, { gatt, onBytes, onLost })`. */
export function createLinkOpener(getManager) {
  // ble-plx cancels by device, so a closing link must finish before the next one to it opens.
  const closings = new Map();

  return function open(id, { gatt, onBytes, onLost }) {
    const manager = getManager();
    const address = [id, gatt.service, gatt.characteristic];
    const subscriptions = [];
    let closed = false;

    const lose = () => closed || onLost();
    const cancel = () => manager.cancelDeviceConnection(id).catch(ignore);

    function requireOpen() {
      if (closed) throw new Error(`The link to ${id} is closed`);
    }

    function onNotification(error, characteristic) {
      if (error) lose();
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
      await manager.discoverAllServicesAndCharacteristicsForDevice(id);
      requireOpen();
      subscriptions.push(manager.monitorCharacteristicForDevice(...address, onNotification));
    }

    const connecting = connect();

    function close() {
      if (closed) return;
      closed = true;
      subscriptions.forEach((subscription) => subscription.remove());
      // An attempt that has not yet reached the radio survives the first cancel.
      const closing = cancel().then(() => connecting.then(cancel, ignore));
      closings.set(id, closing);
    }

    async function readBattery() {
      const level = await manager.readCharacteristicForDevice(id, BATTERY_SERVICE, BATTERY_LEVEL);
      const [percent] = toByteArray(level.value);
      return percent <= 100 ? percent : null;
    }

    const write = (bytes) =>
      manager.writeCharacteristicWithoutResponseForDevice(...address, fromByteArray(bytes));

    return { ready: connecting.then(subscribe), write, readBattery, close };
  };
}
