import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSteadyHandler } from './useSteadyHandler.js';

/** Calls `prepare` at the first idle moment after the screen comes to the front; in Safari, never. */
export function useWhenIdle(prepare) {
  const steadyPrepare = useSteadyHandler(prepare);
  useFocusEffect(
    useCallback(() => {
      const request = globalThis.requestIdleCallback?.(steadyPrepare);
      return () => globalThis.cancelIdleCallback?.(request);
    }, [steadyPrepare])
  );
}
