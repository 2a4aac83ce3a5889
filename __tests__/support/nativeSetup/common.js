import 'react-native-gesture-handler/jestSetup';

process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = 'web-client';
process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-client';

const mockModule = (name) => ({ __esModule: true, default: require('../native/modules.js')[name] });

jest.mock('../../../node_modules/expo-sqlite/build/ExpoSQLite', () =>
  require('../native/sqlite.js')
);
jest.mock('../../../node_modules/expo-sqlite/build/SQLiteDevToolsClient');
jest.mock('expo-secure-store/build/ExpoSecureStore', () => mockModule('secureStore'));
jest.mock('expo-crypto/build/ExpoCrypto', () => mockModule('crypto'));
jest.mock('expo-image-picker/src/ExponentImagePicker', () => mockModule('imagePicker'));
jest.mock('expo-apple-authentication/build/ExpoAppleAuthentication', () =>
  mockModule('appleAuthentication')
);
jest.mock('react-native-share/lib/commonjs/codegenSpec/NativeRNShare', () => mockModule('share'));
jest.mock(
  '../../../node_modules/@react-native-google-signin/google-signin/lib/module/spec/NativeGoogleSignin',
  () => ({ NativeModule: require('../native/modules.js').googleSignIn })
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () =>
  mockModule('androidPicker')
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () =>
  mockModule('androidPicker')
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () =>
  mockModule('androidPicker')
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () =>
  mockModule('androidPicker')
);
