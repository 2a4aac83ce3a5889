import { Routes } from '../../constants/routes.js';
import CompareScreen from '../CompareScreen.js';
import InspectionNoteScreen from '../InspectionNoteScreen.js';
import InspectionRecordScreen from '../InspectionRecordScreen.js';
import InspectionScreen from '../InspectionScreen.js';
import RunScreen from '../RunScreen.js';
import TypeLabScreen from '../TypeLabScreen.js';
import VoidInspectionScreen from '../VoidInspectionScreen.js';

export const inspectionScreens = (t) => [
  [Routes.compare, CompareScreen, t('Compare')],
  [Routes.typeLab, TypeLabScreen, t('Type Lab')],
  [Routes.inspection, InspectionScreen, t('Inspection')],
  [Routes.inspectionRecord, InspectionRecordScreen, t('Inspection')],
  [Routes.inspectionNote, InspectionNoteScreen, t('Label and note')],
  [Routes.voidInspection, VoidInspectionScreen, t('Void inspection')],
  [Routes.run, RunScreen, t('Inspect batches')]
];
