const { getDefaultConfig } = require('expo/metro-config');

module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // The browser's QR decoder is a WebAssembly asset.
  config.resolver.assetExts.push('wasm');
  // A module is evaluated at its first use, so a launch runs only the code that its first screen needs.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
