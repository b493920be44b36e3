import { builtinModules } from 'node:module';

import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

/** A feature may import only from the features before it, which rules out cycles. */
const FEATURE_ORDER = [
  'session',
  'preferences',
  'attempts',
  'rating',
  'task',
  'review',
  'auth',
  'practice',
  'languages',
  'progress',
  'result',
  'participation',
  'shared-tests',
  'history',
  'settings',
  'home',
];

const TEST_FILES = ['test/**', '*/test/**', 'packages/*/test/**', '**/*.test.{ts,tsx}'];

const IMPORT_ZONES = [
  {
    target: 'packages/engine',
    from: ['packages/domain', 'backend', 'frontend'],
    message: 'The engine imports no other workspace.',
  },
  {
    target: 'packages/domain',
    from: ['backend', 'frontend'],
    message: 'The domain package imports only the engine.',
  },
  { target: 'backend', from: 'frontend', message: 'Move shared code to packages/domain.' },
  { target: 'frontend', from: 'backend', message: 'Move shared code to packages/domain.' },
  {
    target: ['packages', 'backend', 'frontend'],
    from: 'dev',
    message: 'Only tests import from dev/.',
  },
  {
    target: ['packages', 'backend', 'frontend', 'dev'],
    from: ['test', 'backend/test', 'frontend/test'],
    message: 'Only tests import from a test directory.',
  },
  {
    target: ['frontend/src', 'frontend/constants'],
    from: 'frontend/app',
    message: 'Only the router imports routes.',
  },
  {
    target: [
      'frontend/constants',
      'frontend/src/components',
      'frontend/src/database',
      'frontend/src/services',
    ],
    from: 'frontend/src/features',
    message: 'The theme, the UI kit, migrations and services import no feature.',
  },
  ...FEATURE_ORDER.map((feature, index) => ({
    target: `frontend/src/features/${feature}`,
    from: 'frontend/src/features',
    except: FEATURE_ORDER.slice(0, index + 1),
    message: `"${feature}" imports only the features before it in FEATURE_ORDER.`,
  })),
];

const COLOR_LITERAL_SELECTORS = [
  'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
  'Property[key.name=/color$/i] > Literal[value=/^(black|white|gr[ae]y|red|green|blue)$/]',
];

export default defineConfig(
  globalIgnores(['**/.expo/', '**/build/', '**/coverage/', '**/dist/', '**/test-results/']),
  expoConfig,
  typescriptEslint.configs.strict,
  {
    // Follows workspace symlinks, so that the import zones apply to package names too.
    settings: { 'import/resolver': { node: { preserveSymlinks: false } } },
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // These rules parse every imported module to repeat what the type checker reports.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
    },
  },
  {
    files: ['packages/**', 'frontend/**'],
    ignores: TEST_FILES,
    rules: {
      // A library's declaration file can make Node's globals visible to the type checker.
      'no-restricted-globals': ['error', 'Buffer', '__dirname', '__filename'],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: `^(node:.*|${builtinModules.join('|')})$`,
              message: 'This code runs on Hermes, which has no Node modules.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['frontend/{app,src}/**', 'dev/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...COLOR_LITERAL_SELECTORS.map(selector => ({
          selector,
          message: 'Colour literals belong in frontend/constants.',
        })),
      ],
    },
  },
  {
    // CommonJS configuration files, and jest.mock factories, which cannot use imports.
    files: ['**/*.cjs', 'frontend/test/**'],
    languageOptions: { globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  }
);
