import { t } from '../i18n.js';
import { useEffect, useState } from 'react';
import { showToast } from '../components/ui/Toasts.js';
import { DOUBLE_TAP_MS } from '../constants/timing.js';
import { emptyTrash, setScanTrashed } from '../libs/database/scans.js';
import { forgetLatestScan, useLatestScan } from './useLatestScan.js';
import { changeRecords } from './useRecords.js';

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
      changeRecords(emptyTrash).catch(() => {});
    }, UNDO_MS);
    return () => clearTimeout(timer);
  }, [ids]);

  async function setTrashed(scanIds, trashed) {
    try {
      await changeRecords((userId) =>
        Promise.all(scanIds.map((id) => setScanTrashed(userId, id, trashed)))
      );
    } catch {
      showToast(t('The change could not be saved. Try again.'));
      return;
    }
    if (trashed && scanIds.includes(useLatestScan.getState().scan?.id)) forgetLatestScan();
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
