import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dayOf, msUntilTomorrow } from '../libs/text/dates.js';

function onNewDay(notify) {
  let timer;
  function check() {
    clearTimeout(timer);
    timer = setTimeout(check, msUntilTomorrow());
    notify();
  }
  check();
  // Timers stand still while the phone sleeps, and its clock or time zone may have been changed.
  const waking = AppState.addEventListener('change', check);
  return () => {
    clearTimeout(timer);
    waking.remove();
  };
}

/** The local day, `yyyy-MM-dd`, which moves on at midnight. */
export const useToday = () => useSyncExternalStore(onNewDay, () => dayOf(new Date()));
