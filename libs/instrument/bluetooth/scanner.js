import { Platform } from 'react-native';
import { ScanMode } from 'react-native-ble-plx';

// Android silently ignores a sixth scan started within 30 s. The extra second is a margin.
const STARTS_PER_WINDOW = 5;
const WINDOW_MS = 31000;

/** Makes a transport's `discover({ onFound, onError })`, which returns a function that stops it. */
export function createScanner(getManager) {
  let recentStarts = [];

  function delayBeforeStart() {
    if (Platform.OS !== 'android' || recentStarts.length < STARTS_PER_WINDOW) return 0;
    return Math.min(WINDOW_MS, Math.max(0, recentStarts[0] + WINDOW_MS - Date.now()));
  }

  return function discover({ onFound, onError }) {
    const manager = getManager();
    let stopped = false;
    const fail = () => stopped || onError();

    function onResult(error, device) {
      if (error) fail();
      else onFound({ id: device.id, name: device.localName ?? device.name });
    }

    const timer = setTimeout(() => {
      recentStarts = [...recentStarts, Date.now()].slice(-STARTS_PER_WINDOW);
      // Unfiltered, since the name is what identifies an instrument.
      manager.startDeviceScan(null, { scanMode: ScanMode.LowLatency }, onResult).catch(fail);
    }, delayBeforeStart());

    return () => {
      stopped = true;
      clearTimeout(timer);
      // This fails only when the radio is off, which has ended the scan already.
      manager.stopDeviceScan().catch(() => {});
    };
  };
}
