module.exports = {
  preset: '@react-native/jest-preset',
  // The default leaves one core idle, which is half of a small machine.
  maxWorkers: '100%',
  testMatch: ['<rootDir>/src/__tests__/**/*.test.{ts,tsx}'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['<rootDir>/src/__tests__/support/libraryMocks.ts'],
  // With a cold cache, a file's first test also compiles the components that React Native loads lazily.
  testTimeout: 120_000,
  // These packages publish only uncompiled source or ES modules for React Native.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify|@notifee|@rnmapbox|@sentry|@reduxjs|@tanstack|react-redux|immer|uuid))',
  ],
};
