import { Routes } from '../../constants/routes.js';
import StandardScreen from '../StandardScreen.js';

export const reportsScreens = (t) => [[Routes.standard, StandardScreen, t('Standard')]];
