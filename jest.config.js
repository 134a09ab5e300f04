// Set before Jest starts its workers, which inherit it.
process.env.TZ = process.env.TEST_TIME_ZONE ?? 'Europe/Berlin';

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/(.*/)?dist/', '<rootDir>/(ios|android)/'],
  clearMocks: true,
};

function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/failOnConsole.ts', '<rootDir>/test/setup.ts'],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  // The first render of a test file also compiles the React Native modules that it loads.
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/failOnConsole.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
