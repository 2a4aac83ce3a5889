import { useEffect, useRef, useState } from 'react';
import { exportRecords } from '../libs/export/exportRecords.js';

/** `run()` exports; `outcome` is null, its result or `{ failed }`. Leaving cancels it. */
export function useExport(request) {
  const [progress, setProgress] = useState(null);
  const [outcome, setOutcome] = useState(null);
  const choices = JSON.stringify(request);
  const running = useRef(null);
  useEffect(() => () => running.current?.abort(), []);

  async function run() {
    running.current = new AbortController();
    setOutcome(null);
    setProgress(0);
    try {
      const result = await exportRecords(request, {
        signal: running.current.signal,
        // Whole percents, so that a long export draws a hundred times at most.
        onProgress: (fraction) => setProgress(Math.floor(fraction * 100) / 100)
      });
      setOutcome({ ...result, choices });
    } catch {
      setOutcome({ failed: true, choices });
    }
    setProgress(null);
  }

  // What was said of one export does not hold for other choices.
  return { run, progress, outcome: outcome?.choices === choices ? outcome : null };
}
