const { getDefaultConfig } = require('expo/metro-config');

module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // The browser's QR decoder is a WebAssembly asset.
  config.resolver.assetExts.push('wasm');
  // Leaves imports to Babel's `lazyImports`. Metro's own inline requires evaluate default imports eagerly.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: true },
  });
  return config;
};
