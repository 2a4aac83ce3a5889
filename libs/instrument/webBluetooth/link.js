import pLimit from 'p-limit';
import { BATTERY, batteryPercent } from '../bluetooth/battery.js';

/** A copy, since the view need not cover its buffer. */
const bytesOf = (view) => new Uint8Array(view.buffer, view.byteOffset, view.byteLength).slice();

/** A transport's link to the BluetoothDevice that `finding` resolves to. */
export function openLink(finding, { gatt, onBytes, onLost }) {
  // The browser refuses a GATT operation while another is in progress.
  const inTurn = pLimit(1);
  let device = null;
  let port = null;
  let closed = false;

  const onValue = (event) => onBytes(bytesOf(event.target.value));
  const onDisconnected = () => onLost();

  function requireOpen() {
    if (closed) throw new Error('The link is closed');
  }

  async function characteristicAt({ service, characteristic }) {
    return (await device.gatt.getPrimaryService(service)).getCharacteristic(characteristic);
  }

  async function connect() {
    device = await finding;
    requireOpen();
    await device.gatt.connect();
    requireOpen();
    device.addEventListener('gattserverdisconnected', onDisconnected);
    port = await characteristicAt(gatt);
    requireOpen();
    port.addEventListener('characteristicvaluechanged', onValue);
    await port.startNotifications();
  }

  async function readBattery() {
    try {
      const level = await characteristicAt(BATTERY);
      return batteryPercent(bytesOf(await level.readValue()));
    } catch (error) {
      if (error.name === 'NotFoundError') return null;
      throw error;
    }
  }

  function close() {
    if (closed) return;
    closed = true;
    port?.removeEventListener('characteristicvaluechanged', onValue);
    device?.removeEventListener('gattserverdisconnected', onDisconnected);
    // This also aborts an attempt that is under way.
    device?.gatt.disconnect();
  }

  return {
    ready: inTurn(connect),
    write: (bytes) => inTurn(() => port.writeValueWithoutResponse(bytes)),
    readBattery: () => inTurn(readBattery),
    close
  };
}
