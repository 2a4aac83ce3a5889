const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');
// A module runs when it is first used, which keeps forms and export out of the start.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true }
});

module.exports = config;
