import { useRef, useState } from 'react';
import { t } from '../i18n.js';
import { toastingFailure } from '../stores/toasts.js';

/** `[press, busy]`: while the promise from `onPress` is pending, further presses are ignored. */
export function useBusyPress(onPress) {
  const [busy, setBusy] = useState(false);
  // State alone would let through a second tap that lands before the next render.
  const isRunning = useRef(false);

  async function press() {
    if (isRunning.current) return;
    const work = onPress();
    if (!work?.then) return;
    isRunning.current = true;
    setBusy(true);
    await work.catch(toastingFailure(t('The change could not be saved. Try again.')));
    isRunning.current = false;
    setBusy(false);
  }

  return [press, busy];
}
