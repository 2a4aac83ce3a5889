import { useEffect, useState } from 'react';
import { reporting } from '../libs/errors/reportError.js';
import { emptyScanTrash, setScansTrashed } from '../stores/scans.js';
import { useSteadyHandler } from './useSteadyHandler.js';

const UNDO_MS = 8000;

/** Deletes scans. `count` of them can be undone, until none has been deleted for a while. */
export function useScanTrash() {
  const [ids, setIds] = useState([]);

  useEffect(() => {
    if (ids.length === 0) return undefined;
    const timer = setTimeout(() => {
      setIds([]);
      // If this fails, the scans stay hidden and go at the next start.
      emptyScanTrash().catch(reporting('Emptying the trash'));
    }, UNDO_MS);
    return () => clearTimeout(timer);
  }, [ids]);

  async function setTrashed(scanIds, trashed) {
    await setScansTrashed(scanIds, trashed);
    setIds((current) => (trashed ? [...new Set([...current, ...scanIds])] : []));
  }

  const remove = useSteadyHandler((scan) => setTrashed([scan.id], true));
  return {
    count: ids.length,
    remove,
    undo: () => setTrashed(ids, false)
  };
}
