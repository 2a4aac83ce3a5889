import { createWebBluetoothTransport } from '../webBluetooth/transport.js';

/** Null in a browser without Web Bluetooth, and on a page that is neither HTTPS nor localhost. */
export const createBluetoothTransport = () =>
  navigator.bluetooth ? createWebBluetoothTransport(navigator.bluetooth) : null;
