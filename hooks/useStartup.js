import { useEffect, useState } from 'react';
import { reportError } from '../libs/errors/reportError.js';
import { startApp } from '../stores/startup.js';

/** `{ ready, error }`. Screens may show once it is ready. */
export function useStartup() {
  const [state, setState] = useState({ ready: false, error: null });
  useEffect(() => {
    const started = startApp().then(
      (stop) => {
        setState({ ready: true, error: null });
        return stop;
      },
      (error) => {
        reportError(error, 'Starting');
        setState({ ready: false, error });
      }
    );
    return () => void started.then((stop) => stop?.());
  }, []);
  return state;
}
