/** The browser build has no Bluetooth; it runs on the stand-in. */
export const createBluetoothTransport = () => null;
