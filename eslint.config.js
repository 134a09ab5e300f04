const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];
const UI_DIRECTORIES = ['screens', 'components', 'hooks', 'navigation', 'widgets'];

function forbidDirectories(directoryNames, message) {
  return { regex: `^(\\.\\./|\\./)+(${directoryNames.join('|')})(/|$)`, message };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

function forbidOnHermes(member) {
  return { ...member, message: 'Hermes does not implement it.' };
}

const entryPointImports = forbidDirectories(
  ['dev', 'desktop', 'test', 'e2e'],
  'The phone app must not depend on dev/, desktop/ or test code.',
);

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'coverage', 'test-results']),
  expoConfig,
  {
    // TypeScript reports the same errors, and these rules parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },

  // Imports point one way: screens → store → domain.
  restrictImports(['index.ts', 'src/**', 'modules/**'], [entryPointImports]),
  restrictImports(
    ['desktop/**'],
    [
      forbidDirectories(
        ['dev', 'test', 'e2e'],
        'The desktop app must not depend on dev/ or tests.',
      ),
    ],
  ),
  restrictImports(
    ['src/components/**'],
    [entryPointImports, forbidDirectories(['screens'], 'Shared UI must not import a screen.')],
  ),
  restrictImports(
    ['src/store/**'],
    [entryPointImports, forbidDirectories(UI_DIRECTORIES, 'The store must not import the UI.')],
  ),
  restrictImports(
    ['src/domain/**'],
    [
      entryPointImports,
      forbidDirectories(
        [...UI_DIRECTORIES, 'store', 'services', 'theme', 'locales'],
        'The domain must not import another layer.',
      ),
      {
        regex: '^(@?react|@?expo|zustand)',
        message: 'The domain must not import React, React Native or Expo.',
      },
    ],
  ),

  {
    // Node and browsers have these APIs, so no test would reveal that a phone lacks them.
    files: ['index.ts', 'src/**', 'modules/**', 'dev/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', forbidOnHermes({ name: 'Temporal' })],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatRange', 'formatRangeToParts'].map((property) =>
          forbidOnHermes({ property }),
        ),
        forbidOnHermes({
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'],
        }),
      ],
    },
  },
]);
