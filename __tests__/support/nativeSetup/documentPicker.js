jest.mock('expo-document-picker/build/ExpoDocumentPicker', () => ({
  __esModule: true,
  default: require('../native/documentPicker.js').documentPicker
}));
