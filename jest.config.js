// Babel inlines this build setting into the phone entry point. No test sends a request to it.
process.env.BLUEWREN_API_URL = 'https://bluewren.invalid';

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.tsx'],
  testTimeout: 120_000,
  globalSetup: './test/support/jest/globalSetup.cjs',
  globalTeardown: './test/support/jest/globalTeardown.cjs',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/support/jest/setup.cjs'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|@gorhom|@notifee|@shopify|standard-navigation)/)',
  ],
};
