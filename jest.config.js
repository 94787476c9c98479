const BROWSER_TESTS = '<rootDir>/test/browser/';
// Pure rules do not depend on the platform, so one preset runs them.
const RULE_TESTS = '-rules\\.test\\.js$';
const IGNORED_TESTS = { ios: [BROWSER_TESTS], android: [BROWSER_TESTS, RULE_TESTS] };

module.exports = {
  globalSetup: '<rootDir>/test/support/global-setup.js',
  globalTeardown: '<rootDir>/test/support/global-teardown.js',
  // The first test of a file also loads the app, which is transformed on a cold cache.
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: Object.entries(IGNORED_TESTS).map(([platform, testPathIgnorePatterns]) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/test', '<rootDir>/app', '<rootDir>/src'],
    testPathIgnorePatterns,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  })),
};
