import { GoogleSignin } from '@react-native-google-signin/google-signin';
import * as AppleAuthentication from 'expo-apple-authentication';
import { Platform } from 'react-native';

const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

async function requestAppleToken() {
  try {
    const requestedScopes = [AppleAuthentication.AppleAuthenticationScope.EMAIL];
    const { identityToken, authorizationCode, user } = await AppleAuthentication.signInAsync({
      requestedScopes
    });
    return { idToken: identityToken, authorizationCode, subject: user };
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

async function requestGoogleToken() {
  GoogleSignin.configure({ webClientId, iosClientId });
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  // Without this, Google silently picks the account of the phone's previous user.
  await GoogleSignin.signOut();
  const { type, data } = await GoogleSignin.signIn();
  return type === 'success' ? { idToken: data.idToken, subject: data.user.id } : null;
}

/**
 * For each provider that this build can use, a function that resolves to
 * `{ idToken, subject, authorizationCode? }`, or to null if the user cancels.
 */
export const identityProviders = {
  apple: Platform.OS === 'ios' ? requestAppleToken : null,
  google: webClientId && (Platform.OS !== 'ios' || iosClientId) ? requestGoogleToken : null
};
