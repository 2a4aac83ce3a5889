import { v4 as uuid } from 'uuid';
import { create } from 'zustand';
import { storeScan } from '../libs/database/scans.js';
import { changeRecords } from './useRecords.js';
import { signedInUser } from './useSession.js';

/** The last good reading since the app started or its user changed. */
export const useLatestScan = create(() => ({ scan: null }));

export const forgetLatestScan = () => useLatestScan.setState({ scan: null });

export const keepScan = (scan) => changeRecords((userId) => storeScan(userId, scan));

/** Makes a scan the latest, and stores it for a signed-in user. */
export async function holdScan(scan) {
  // The reading is still good if storing fails: Result finds it missing, says so and offers a retry.
  if (signedInUser()) await keepScan(scan).catch(() => {});
  useLatestScan.setState({ scan });
}

/** Resolves to the scan that an instrument's reading becomes. */
export async function acceptReading(reading) {
  const scan = { ...reading, id: uuid(), note: '' };
  await holdScan(scan);
  return scan;
}
