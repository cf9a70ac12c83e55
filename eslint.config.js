const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const LEDGER_DEPENDENCIES = ['common', 'settings', 'masters'];
const TOP_LEVEL_DEPENDENCIES = [...LEDGER_DEPENDENCIES, 'ledger', 'labour', 'reconciliation'];

/** For each module of src/core, the other modules that it may import. */
const CORE_DEPENDENCIES = {
  common: [],
  lock: ['common'],
  settings: ['common'],
  masters: ['common', 'settings'],
  ledger: LEDGER_DEPENDENCIES,
  labour: [...LEDGER_DEPENDENCIES, 'ledger'],
  reconciliation: [...LEDGER_DEPENDENCIES, 'ledger'],
  reports: TOP_LEVEL_DEPENDENCIES,
  import: TOP_LEVEL_DEPENDENCIES,
  export: [...TOP_LEVEL_DEPENDENCIES, 'reports'],
  backup: TOP_LEVEL_DEPENDENCIES,
};

/** For each layer of src, the other directories that it may import. */
const LAYER_DEPENDENCIES = {
  app: ['features'],
  features: ['services', 'ui', 'i18n', 'core', 'db/tables', 'db/tables.ts', 'db/errors.ts'],
  services: ['ui', 'i18n', 'core'],
  platform: ['services', 'ui', 'i18n', 'core/common', 'db'],
  ui: ['i18n', 'core/common'],
  i18n: ['core', 'db/tables'],
  core: ['db'],
  db: [],
};

function createZones(parentDirectory, dependenciesByName) {
  return Object.entries(dependenciesByName).map(([name, dependencies]) => ({
    target: `${parentDirectory}/${name}`,
    from: parentDirectory,
    except: [name, ...dependencies],
    message: `${parentDirectory}/${name} may import only: ${dependencies.join(', ') || 'itself'}.`,
  }));
}

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'android', 'ios', 'coverage', 'test-results']),
  expoConfig,
  prettierConfig,
  {
    linterOptions: { noInlineConfig: true },
    // TypeScript checks the names that a package exports; parsing packages again takes most of the run.
    settings: { 'import/ignore': ['node_modules'] },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['index.tsx', '{src,dev,scripts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: ['src', 'index.tsx'], from: ['dev', 'test', 'e2e', 'scripts'] },
            { target: 'src/root.tsx', from: 'src/platform' },
            ...createZones('src', LAYER_DEPENDENCIES),
            ...createZones('src/core', CORE_DEPENDENCIES),
          ],
        },
      ],
    },
  },
  {
    files: ['src/features/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'router',
          property: 'push',
          message: 'A double tap would open two screens. Use router.navigate or pushScreen.',
        },
      ],
    },
  },
  {
    files: ['src/{core,db}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@react-native|@expo|@tanstack|@shopify|node:)',
              message:
                'core and db run in both Node and Hermes; inject the capability as a device interface.',
            },
          ],
        },
      ],
    },
  },
  {
    // Module factories of jest.mock cannot use import declarations.
    files: TEST_FILES,
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // The `use` callback of a Playwright fixture is not a React hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
