const NODE_TEST_PATTERN = 'test/(domain|server|dev|config)/';
const UNTRANSPILED_PACKAGES = [
  'react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@sayem314',
  '@shopify/flash-list',
  '@standard-schema',
  'immer',
  'react-redux',
];

module.exports = {
  // With a cold cache, the first render of a file also transpiles React Native.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testRegex: `${NODE_TEST_PATTERN}.*\\.test\\.ts$`,
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testRegex: 'test/.*\\.test\\.tsx?$',
      testPathIgnorePatterns: ['/node_modules/', NODE_TEST_PATTERN],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupApp.ts'],
      transformIgnorePatterns: [
        `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
      ],
    },
  ],
};
