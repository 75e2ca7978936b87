// These packages ship code that Node cannot run as it is.
const TRANSFORMED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@exodus',
];

const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test'],
  testMatch: ['<rootDir>/test/{screens,device}/*.test.{ts,tsx}'],
  testEnvironment: '<rootDir>/test/support/jest/environment.ts',
  setupFilesAfterEnv: [
    '<rootDir>/test/support/jest/setUp.ts',
    '<rootDir>/test/support/jest/testingLibrary.ts',
  ],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED.join('|')})`,
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  globalSetup: '<rootDir>/test/support/jest/startApi.ts',
  globalTeardown: '<rootDir>/test/support/jest/stopApi.ts',
  maxWorkers: 2,
  testTimeout: 180_000,
};
