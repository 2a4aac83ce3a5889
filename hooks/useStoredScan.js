import { findScan } from '../libs/database/scans.js';
import { useRecords } from './useRecords.js';

/** A scan with its stored note and photo. `isMissing` says that the user's history lacks it. */
export function useStoredScan(scan) {
  const { data, isError } = useRecords('scan', findScan, scan.id);
  return { scan: data ?? scan, isMissing: data === null || isError };
}
