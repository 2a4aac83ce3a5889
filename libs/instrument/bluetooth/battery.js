/** Bluetooth's standard battery service and its level. */
export const BATTERY = {
  service: '0000180f-0000-1000-8000-00805f9b34fb',
  characteristic: '00002a19-0000-1000-8000-00805f9b34fb'
};

export const batteryPercent = ([level]) => (level <= 100 ? level : null);
