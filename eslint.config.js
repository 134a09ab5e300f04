const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

/** The directories of `src/` that each one may import, besides itself. */
const CORE = ['domain', 'services', 'locales'];
const SHARED_UI = [...CORE, 'store', 'sync', 'theme', 'charts', 'hooks'];
const ALLOWED_IMPORTS = {
  domain: [],
  charts: ['domain'],
  theme: ['domain'],
  locales: ['domain', 'charts'],
  services: ['domain', 'locales'],
  store: [...CORE, 'sync'],
  sync: [...CORE, 'store'],
  pdf: [...CORE, 'theme', 'charts'],
  surfaces: [...CORE, 'store', 'theme'],
  hooks: [...CORE, 'store', 'components/ui'],
  components: SHARED_UI,
  screens: [...SHARED_UI, 'components', 'pdf', 'surfaces', 'navigation'],
  navigation: [...SHARED_UI, 'components', 'surfaces', 'screens'],
};

/** Forbids `directory` every import from `src/` other than itself and `allowedPaths`. */
function createImportZone(directory, allowedPaths) {
  const except = [directory, ...allowedPaths].map((allowedPath) => `./${allowedPath}`);
  const message = `src/${directory} may import only: ${allowedPaths.join(', ') || 'itself'}.`;
  return { target: `./src/${directory}`, from: './src', except, message };
}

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
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import/no-duplicates': 'error',
    },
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
    ['server/src/**'],
    [
      {
        regex: '^(\\.\\./){2,}(?!\\.\\./|src/sync/protocol$)',
        message: 'Of the app, the server may import only src/sync/protocol.',
      },
    ],
  ),
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...Object.entries(ALLOWED_IMPORTS).map(([directory, paths]) =>
              createImportZone(directory, paths),
            ),
            createImportZone('components/ui', ['theme', 'locales', 'domain/time']),
          ],
        },
      ],
    },
  },
  restrictImports(
    ['src/domain/**', 'src/charts/**', 'src/store/**', 'src/sync/**'],
    [
      entryPointImports,
      {
        regex: '^(@?react|@?expo|zustand$)',
        message: 'Only the UI may import React, React Native or Expo.',
      },
    ],
  ),
  restrictImports(
    ['src/sync/protocol.ts'],
    [{ regex: '.', message: "The server imports this module without the app's packages." }],
  ),
  {
    files: ['src/{components,hooks,navigation,screens}/**', 'desktop/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'MemberExpression[property.name=/^(saveRecords|mergeRecords|saveDeviceData)$/]',
          message: 'The UI writes through a named action in src/store/actions.',
        },
        {
          selector: 'ImportSpecifier[imported.name="SectionList"]',
          message: 'It mixes old and new props after an interrupted render. Use FlatList.',
        },
      ],
    },
  },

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
