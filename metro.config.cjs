const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');
// A module runs when it is first used, which keeps forms and export out of the start.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true }
});
// These settings are written into the code, so cached code must not outlive them.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
);

module.exports = config;
