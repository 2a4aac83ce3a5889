import { Routes } from '../../constants/routes.js';
import DemoSampleScreen from '../DemoSampleScreen.js';
import DemoScreen from '../DemoScreen.js';
import PairingScreen from '../PairingScreen.js';

export const instrumentScreens = (t) => [
  [Routes.pairing, PairingScreen, t('Pair an instrument')],
  [Routes.demo, DemoScreen, t('Demo instrument')],
  [Routes.demoSample, DemoSampleScreen, t('Demo sample')]
];
