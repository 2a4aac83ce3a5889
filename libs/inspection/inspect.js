import { judgeInFull } from './judge.js';

/**
 * An inspection of a scan against a saved standard. It holds its own copy of both, so that later
 * edits never change it.
 */
export const inspect = (scan, standard) => ({
  scanId: scan.id,
  scanNote: scan.note,
  color: scan.color,
  readingCount: scan.readings?.length ?? 1,
  spread: scan.spread ?? null,
  instrumentSerial: scan.instrumentSerial ?? null,
  standardId: standard.id,
  standardName: standard.name,
  standardColor: standard.color,
  specification: standard.specification,
  ...judgeInFull({ color: standard.color, ...standard.specification }, scan.color)
});
