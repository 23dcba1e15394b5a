module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.tsx'],
  testTimeout: 60_000,
  globalSetup: './test/support/jest/globalSetup.cjs',
  globalTeardown: './test/support/jest/globalTeardown.cjs',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/support/jest/setup.cjs'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|@gorhom|@shopify|standard-navigation)/)',
  ],
};
