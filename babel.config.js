// These install globals and asset resolvers on import.
const EAGER_PACKAGES = ['expo', 'expo-asset', 'expo-task-manager'];

// The test library registers its hooks on import too.
function isLazy(specifier) {
  return !EAGER_PACKAGES.includes(specifier) && !specifier.startsWith('@testing-library');
}

module.exports = {
  // A module is evaluated at its first use, so a launch runs only the code that its first screen needs.
  presets: [['babel-preset-expo', { lazyImports: isLazy }]],
  env: {
    production: { plugins: ['react-native-paper/babel'] },
    // Metro implements import(); Jest needs it compiled to require().
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
