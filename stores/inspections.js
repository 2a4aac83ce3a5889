import {
  countInspectionsOf,
  inspectionTimeline,
  storeInspection
} from '../libs/database/inspections.js';
import { changeRecords, useRecordsQuery, useTimeline } from './records.js';

/** `filter` is `{ range?, standardId? }`. */
export const useInspections = (filter, options) =>
  useTimeline('inspections', inspectionTimeline, filter, options);

export const useInspectionCount = (standardId) =>
  useRecordsQuery('inspectionCount', countInspectionsOf, [standardId]);

export const saveInspection = (inspection) => changeRecords(storeInspection, inspection);
