import { Routes } from '../../constants/routes.js';
import DeleteAccountScreen from '../DeleteAccountScreen.js';
import PaywallScreen from '../PaywallScreen.js';
import SignInScreen from '../SignInScreen.js';

export const accountScreens = (t) => [
  [Routes.signIn, SignInScreen, t('Sign in')],
  [Routes.paywall, PaywallScreen, t('Premium library')],
  [Routes.deleteAccount, DeleteAccountScreen, t('Delete account')]
];
