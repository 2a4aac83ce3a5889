import { Routes } from '../../constants/routes.js';
import CompareScreen from '../CompareScreen.js';
import InspectionRecordScreen from '../InspectionRecordScreen.js';
import InspectionScreen from '../InspectionScreen.js';

export const inspectionScreens = (t) => [
  [Routes.compare, CompareScreen, t('Compare')],
  [Routes.inspection, InspectionScreen, t('Inspection')],
  [Routes.inspectionRecord, InspectionRecordScreen, t('Inspection')]
];
