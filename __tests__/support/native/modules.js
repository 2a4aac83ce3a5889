// Fakes of native modules, written from the calls that each library's JavaScript makes to its own.
import { createHash } from 'node:crypto';

export const keychain = new Map();

export const secureStore = {
  getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => void keychain.set(key, value),
  deleteValueWithKeyAsync: async (key) => void keychain.delete(key)
};

export const crypto = {
  digestStringAsync: async (algorithm, text, { encoding }) =>
    createHash(algorithm.replace('-', '')).update(text).digest(encoding)
};

export const share = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(async () => ({ success: true, message: 'OK' }))
};

export const imagePicker = {
  getCameraPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
  launchCameraAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null }))
};

export const appleAuthentication = { requestAsync: jest.fn() };

export const googleSignIn = {
  getConstants: () => ({ SIGN_IN_CANCELLED: '12501' }),
  configure: jest.fn(async () => {}),
  playServicesAvailable: async () => true,
  signOut: async () => null,
  signIn: jest.fn()
};

export const androidPicker = {
  open: jest.fn(async () => ({ action: 'dismissedAction' })),
  dismiss: async () => true
};
