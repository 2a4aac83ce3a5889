import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** From a tab: draws the tab `name` out of sight once the app is idle, so that it opens at once. */
export function usePreloadedTab(name) {
  const navigation = useNavigation();
  useEffect(() => {
    // Safari has no idle callback, and there a tab is drawn when it is opened.
    const request = globalThis.requestIdleCallback?.(() => navigation.preload(name));
    return () => globalThis.cancelIdleCallback?.(request);
  }, [navigation, name]);
}
