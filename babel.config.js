module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    production: { plugins: ['react-native-paper/babel'] },
    // Metro implements import(); Jest needs it compiled to require().
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
