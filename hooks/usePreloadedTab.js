import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useWhenIdle } from './useWhenIdle.js';

/** From a tab: draws the tab `name` out of sight once the app is idle, so that it opens at once. */
export function usePreloadedTab(name) {
  const navigation = useNavigation();
  const isDrawn = useRef(false);
  useWhenIdle(() => {
    if (!isDrawn.current) navigation.preload(name);
    isDrawn.current = true;
  });
}
