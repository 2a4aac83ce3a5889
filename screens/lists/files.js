import { Routes } from '../../constants/routes.js';
import ImportScreen from '../ImportScreen.js';

export const filesScreens = (t) => [[Routes.import, ImportScreen, t('Import')]];
