import { useEffect, useState } from 'react';
import { DOUBLE_TAP_MS } from '../constants/timing.js';
import { reporting } from '../libs/errors/reportError.js';
import { emptyScanTrash, forgetLatestScan, latestScan, setScansTrashed } from '../stores/scans.js';

const UNDO_MS = 8000;

/**
 * Deletes scans. `count` of them can be undone, until none has been deleted for a while.
 * While `isSettling`, the next row is moving up under the finger and must ignore a tap.
 */
export function useScanTrash() {
  const [ids, setIds] = useState([]);
  const [isSettling, setSettling] = useState(false);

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
    if (trashed && scanIds.includes(latestScan()?.id)) forgetLatestScan();
    setIds((current) => (trashed ? [...new Set([...current, ...scanIds])] : []));
  }

  return {
    count: ids.length,
    isSettling,
    remove(scan) {
      setSettling(true);
      setTimeout(() => setSettling(false), DOUBLE_TAP_MS);
      return setTrashed([scan.id], true);
    },
    undo: () => setTrashed(ids, false)
  };
}
