import { v4 as uuid } from 'uuid';
import { create } from 'zustand';
import { colorValue } from '../libs/color/index.js';
import {
  annotateScan,
  emptyTrash,
  findScan,
  scanTimeline,
  setScanTrashed,
  storeScan
} from '../libs/database/scans.js';
import { reportError } from '../libs/errors/reportError.js';
import { saveWithPhoto } from '../libs/photos/saveWithPhoto.js';
import { changeRecords, useRecordsQuery, useTimeline } from './records.js';
import { signedInUser } from './session.js';

/** `latest` is the last good scan since the app started or its user changed. */
const useScanStore = create(() => ({ latest: null, isLatestTrashed: false, unsavedIds: [] }));

const selectLatest = ({ latest, isLatestTrashed }) => (isLatestTrashed ? null : latest);

export const useLatestScan = () => useScanStore(selectLatest);
export const latestScan = () => selectLatest(useScanStore.getState());
export const setLatestScan = (latest) => useScanStore.setState({ latest, isLatestTrashed: false });
export const forgetLatestScan = () => setLatestScan(null);

/** The scan that an instrument's reading becomes. An average also has `readings` and `spread`. */
export const scanFromReading = (reading) => ({
  id: uuid(),
  takenAt: reading.takenAt,
  color: colorValue(reading),
  deviceId: reading.deviceId,
  instrumentSerial: reading.instrumentSerial ?? null,
  instrumentModel: reading.instrumentModel ?? null,
  readings: reading.readings ?? null,
  spread: reading.spread ?? null,
  note: ''
});

/** Adds a scan to the signed-in user's history. */
export async function saveScan(scan) {
  await changeRecords(storeScan, scan);
  useScanStore.setState(({ unsavedIds }) => ({
    unsavedIds: unsavedIds.filter((id) => id !== scan.id)
  }));
}

/** Makes a scan the latest, and saves it for a signed-in user. It never rejects. */
export async function acceptScan(scan) {
  try {
    if (signedInUser()) await saveScan(scan);
  } catch (error) {
    // The reading is still good: Result shows it, says that it is unsaved and offers a retry.
    reportError(error, 'Saving a scan');
    useScanStore.setState(({ unsavedIds }) => ({ unsavedIds: [...unsavedIds, scan.id] }));
  }
  setLatestScan(scan);
}

/** Takes `{ id, note, photo }`, with a form's photo field. */
export const saveScanNote = (values) => changeRecords(saveWithPhoto, annotateScan, values);

export async function setScansTrashed(ids, trashed) {
  await changeRecords((userId) =>
    Promise.all(ids.map((id) => setScanTrashed(userId, id, trashed)))
  );
  if (ids.includes(useScanStore.getState().latest?.id)) {
    useScanStore.setState({ isLatestTrashed: trashed });
  }
}

export const emptyScanTrash = () => changeRecords(emptyTrash);

/** `filter` is `{ range?, onlyInspected? }`. */
export const useScans = (filter, options) => useTimeline('scans', scanTimeline, filter, options);

/** A scan in hand, following later edits. `isUnsaved` says that the user's history lacks it. */
export function useScan(scan) {
  const { data } = useRecordsQuery('scan', findScan, [scan.id], { initialData: scan });
  const failed = useScanStore(({ unsavedIds }) => unsavedIds.includes(scan.id));
  return { scan: data ?? scan, isUnsaved: failed || data === null };
}
