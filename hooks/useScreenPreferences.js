import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { usePreferences } from '../stores/preferences.js';

/** The preferences for a screen. While another covers it, a change waits until it is back. */
export function useScreenPreferences() {
  const navigation = useNavigation();
  // useIsFocused would draw the screen again just as the next one opens.
  const subscribe = useCallback(
    (notify) => {
      const stops = [
        usePreferences.subscribe(() => navigation.isFocused() && notify()),
        navigation.addListener('focus', notify)
      ];
      return () => stops.forEach((stop) => stop());
    },
    [navigation]
  );
  return useSyncExternalStore(subscribe, usePreferences.getState);
}
