const { getDefaultConfig } = require('expo/metro-config');

module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // The browser's QR decoder is a WebAssembly asset.
  config.resolver.assetExts.push('wasm');
  return config;
};
