const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** The app's layers, from top to bottom. A layer imports only from itself and the layers below. */
const LAYERS = [
  ['index.ts'],
  ['AppRoot.tsx'],
  ['app'],
  ['components/!(ui)/**'],
  ['components/ui/**', 'lib/queries/**'],
  ['lib/session/**', 'lib/theme/**'],
  ['lib/api/**', 'lib/device/**'],
  ['lib/domain/**'],
  ['constants'],
];
const PRODUCT_FILES = ['index.ts', 'AppRoot.tsx', '{app,components,constants,lib}/**'];
const TEST_FILES = ['__tests__/**', 'e2e/**', 'dev/screenshots/**'];

const upwardImportZones = LAYERS.flatMap((layer, layerIndex) =>
  LAYERS.slice(0, layerIndex)
    .flat()
    .map((upperPath) => ({
      target: layer,
      from: upperPath,
      message: 'Imports must run down the LAYERS list in eslint.config.js.',
    })),
);

const siblingImportZones = [
  { target: 'components/ui', from: 'lib/queries', message: 'components/ui must not fetch.' },
  { target: 'lib/queries', from: 'components/ui', message: 'lib/queries must not render.' },
];

const toolingImportZone = {
  target: '.',
  from: ['dev', 'e2e', '__tests__', 'server'],
  message: 'Product code must not import dev tooling, tests or server files.',
};

module.exports = defineConfig([
  globalIgnores(['**/.expo/', '**/dist/', '**/.venv/', 'dev/output/', 'lib/api/generated/']),
  expoConfig,
  {
    rules: {
      'no-empty': 'error',
      // These rules parse every imported package again to repeat checks that tsc already makes.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: PRODUCT_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [...upwardImportZones, ...siblingImportZones, toolingImportZone],
        },
      ],
    },
  },
  {
    files: ['lib/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo)',
              message: 'lib/domain holds pure functions and must not import React or Expo.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // Playwright fixtures name their continuation `use` and declare no dependencies with `{}`.
    files: ['e2e/**', 'dev/screenshots/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
