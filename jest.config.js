// Packages that are published as untranspiled source or as ES modules only.
const TRANSPILED_PACKAGES =
  '(jest-)?react-native|@react-native|@?expo|@react-navigation|standard-navigation|@noble|@scure|p-timeout|p-limit|yocto-queue|react-error-boundary|cheap-ruler';

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: ['android', 'ios'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/*.test.tsx'],
    setupFilesAfterEnv: [
      '<rootDir>/test/screens/support/setup.tsx',
      '<rootDir>/test/screens/support/renderApp.tsx',
    ],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES})`],
    clearMocks: true,
  })),
};
