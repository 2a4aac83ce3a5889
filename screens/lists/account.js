import { Routes } from '../../constants/routes.js';
import DeleteAccountScreen from '../DeleteAccountScreen.js';
import FormerRecordsScreen from '../FormerRecordsScreen.js';
import PaywallScreen from '../PaywallScreen.js';
import RestoreScreen from '../RestoreScreen.js';
import SignInScreen from '../SignInScreen.js';

export const accountScreens = (t) => [
  [Routes.signIn, SignInScreen, t('Sign in')],
  [Routes.paywall, PaywallScreen, t('Premium library')],
  [Routes.restore, RestoreScreen, t('Restore a backup')],
  [Routes.formerRecords, FormerRecordsScreen, t('Earlier records')],
  [Routes.deleteAccount, DeleteAccountScreen, t('Delete account')]
];
