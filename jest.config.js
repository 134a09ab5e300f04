// Set before Jest starts its workers, which inherit it.
process.env.TZ = process.env.TEST_TIME_ZONE ?? 'Europe/Berlin';

const SOURCE_FILES = '\\.[jt]sx?$';

/** These packages ship ES modules only. */
const ESM_PACKAGES = '@noble|@scure';

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/(.*/)?dist/', '<rootDir>/(ios|android|server)/'],
  clearMocks: true,
};

/** Returns the preset's transform with the React Compiler turned on, as it is in the app. */
function createCompilerTransform(platform) {
  const [transformer, options] = require(`jest-expo/${platform}/jest-preset`).transform[
    SOURCE_FILES
  ];
  const caller = { ...options.caller, supportsReactCompiler: true };
  return { [SOURCE_FILES]: [transformer, { ...options, caller }] };
}

function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: createCompilerTransform(platform),
    transformIgnorePatterns: require(
      `jest-expo/${platform}/jest-preset`,
    ).transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`)),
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
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES})/)`],
      testMatch: ['**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/failOnConsole.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
