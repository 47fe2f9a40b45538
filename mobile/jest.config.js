module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/src/__tests__/**/*.test.{ts,tsx}'],
  // These packages publish only uncompiled source or ES modules for React Native.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify|@notifee|@rnmapbox|@sentry|@reduxjs|@tanstack|react-redux|immer|uuid))',
  ],
};
