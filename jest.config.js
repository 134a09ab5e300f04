// Set before Jest starts its workers, which inherit it.
process.env.TZ = process.env.TEST_TIME_ZONE ?? 'Europe/Berlin';

const SOURCE_FILES = '\\.[jt]sx?$';

/** These packages ship ES modules only. */
const ESM_PACKAGES = '@noble|@scure';

/** Name prefixes of the packages whose imports Jest defers. The presets set up the others. */
const LAZY_PACKAGES = 'react-native-|@react-navigation/|@expo/ui/|expo-';

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/(.*/)?dist/', '<rootDir>/(ios|android|server)/'],
  clearMocks: true,
  // Reading a global is slow in Jest's sandbox, so these are passed to each module as parameters.
  // `Symbol` cannot be one, because react-native-svg declares a class of that name.
  sandboxInjectedGlobals: [
    'Array',
    'Error',
    'Map',
    'Math',
    'Number',
    'Object',
    'Set',
    'String',
    'globalThis',
  ],
};

/**
 * Compiles as Metro does: for Hermes, with the React Compiler outside node_modules, and with
 * imports that are evaluated on first use. Test code imports eagerly, for its `jest.mock` calls.
 */
function createPhoneTransform(platform) {
  const [transformer, options] = require(`jest-expo/${platform}/jest-preset`).transform[
    SOURCE_FILES
  ];
  const caller = { ...options.caller, engine: 'hermes', supportsReactCompiler: true };
  const appOptions = { ...options, babelrc: false, caller };
  const libraryOptions = { ...appOptions, caller: { ...caller, isNodeModule: true } };
  const lazyImports = { extends: require.resolve('./test/lazyImports.babel.js') };
  return {
    [`/node_modules/(${LAZY_PACKAGES}).*${SOURCE_FILES}`]: [
      transformer,
      { ...libraryOptions, ...lazyImports },
    ],
    [`/node_modules/.*${SOURCE_FILES}`]: [transformer, libraryOptions],
    [`/src/(?!.*/test/).*(?<!\\.test)${SOURCE_FILES}`]: [
      transformer,
      { ...appOptions, ...lazyImports },
    ],
    [SOURCE_FILES]: [transformer, appOptions],
  };
}

function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: createPhoneTransform(platform),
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
  // The default reserves a core for the main process, which is mostly idle.
  maxWorkers: '100%',
  testSequencer: '<rootDir>/test/sequencer.js',
  testTimeout: 30_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      testEnvironment: 'node',
      // Without an engine, Expo's preset compiles classes and async functions to slower code.
      transform: { [SOURCE_FILES]: ['babel-jest', { caller: { engine: 'hermes' } }] },
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES})/)`],
      testMatch: ['**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/failOnConsole.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
