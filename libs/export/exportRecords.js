import { dayOf } from '../text/dates.js';
import { DATASETS, toExportRow } from './datasets.js';
import { createExportFile } from './exportFile';
import { FORMATS } from './formats.js';

// Each page waits for the database, which lets the screen draw in between.
const RECORDS_PER_PAGE = 200;
const NOTHING = { count: 0, shared: false };

/**
 * Writes a user's records to a file, newest first, and opens the share sheet. `dataset` and
 * `format` are keys of DATASETS and FORMATS. `onProgress` gets 0–1. Resolves to
 * `{ count, shared }`; with no records, or once `signal` is aborted, the count is 0.
 */
export async function exportRecords(request, { onProgress, signal } = {}) {
  const { userId, range, conditions } = request;
  const dataset = DATASETS[request.dataset];
  const format = FORMATS[request.format];
  const total = await dataset.timeline.count({ userId, range });
  if (total === 0) return NOTHING;

  const name = `${dataset.fileName}-${dayOf(new Date())}.${request.format}`;
  const file = createExportFile(userId, name, format.mediaType);
  let written = 0;
  let after;
  for (;;) {
    const records = await dataset.timeline.page({ userId, range, after, limit: RECORDS_PER_PAGE });
    if (signal?.aborted) return NOTHING;
    if (records.length === 0) break;
    const rows = records.map((record) => toExportRow(dataset, record, conditions));
    file.append(format.page(rows, written === 0));
    written += records.length;
    after = records.at(-1);
    onProgress?.(Math.min(1, written / total));
  }
  file.append(format.end);
  return { count: written, shared: await file.share() };
}
