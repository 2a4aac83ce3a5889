import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that never changes and calls the latest `handler`, so that it causes no redraw. */
export function useSteadyHandler(handler) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
}
