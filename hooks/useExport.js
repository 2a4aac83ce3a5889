import { useEffect, useRef, useState } from 'react';
import { exportRecords } from '../libs/export/exportRecords.js';

/** `run(request)` exports; `outcome` is null, its result or `{ failed }`. Leaving cancels it. */
export function useExport() {
  const [progress, setProgress] = useState(null);
  const [outcome, setOutcome] = useState(null);
  const running = useRef(null);
  useEffect(() => () => running.current?.abort(), []);

  async function run(request) {
    running.current = new AbortController();
    setOutcome(null);
    setProgress(0);
    try {
      const result = await exportRecords(request, {
        signal: running.current.signal,
        // Whole percents, so that a long export draws a hundred times at most.
        onProgress: (fraction) => setProgress(Math.floor(fraction * 100) / 100)
      });
      setOutcome(result);
    } catch {
      setOutcome({ failed: true });
    }
    setProgress(null);
  }

  return { run, progress, outcome };
}
