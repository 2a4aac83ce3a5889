import { activateKeepAwakeAsync, deactivateKeepAwake, isAvailableAsync } from 'expo-keep-awake';
import pLimit from 'p-limit';
import { AppState } from 'react-native';
import { reporting } from '../errors/reportError.js';

const TAG = 'instrument';
const inOrder = pLimit(1);
let isHeld = false;
let returns = null;

const hold = (wanted) =>
  inOrder(async () => {
    if (!(await isAvailableAsync())) return;
    const wasHeld = isHeld;
    isHeld = false;
    if (wasHeld) await deactivateKeepAwake(TAG);
    if (wanted) await activateKeepAwakeAsync(TAG);
    isHeld = wanted;
  }).catch(reporting('Keeping the screen awake'));

/** Android stops JavaScript's timers while the screen is off, and with them every scan. */
export function keepScreenAwake(wanted) {
  returns?.remove();
  // A browser lets go whenever its tab is hidden.
  returns = wanted
    ? AppState.addEventListener('change', (state) => state === 'active' && hold(true))
    : null;
  hold(wanted);
}
