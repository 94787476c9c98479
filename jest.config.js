const PLATFORMS = ['ios', 'android'];

module.exports = {
  globalSetup: '<rootDir>/test/support/global-setup.js',
  globalTeardown: '<rootDir>/test/support/global-teardown.js',
  // The first test of a file also loads the app, which is transformed on a cold cache.
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: PLATFORMS.map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/test', '<rootDir>/app', '<rootDir>/src'],
    testPathIgnorePatterns: ['<rootDir>/test/browser/'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  })),
};
