import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const HERMES_MESSAGE = 'Hermes does not implement this.';
const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'RegExp', property: 'escape' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'Symbol', property: 'dispose' },
  ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({ object: 'Intl', property })),
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'dev/mobile/public', 'test-results']),
  {
    files: ['{apps,dev}/mobile/**/*.{ts,tsx}', 'test/**/*.tsx'],
    extends: [expoConfig],
    rules: {
      // tsc checks imports, and does so faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/export': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    languageOptions: { parserOptions: { project: ['./tsconfig.node.json', './tsconfig.app.json'] } },
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false },
      ],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['apps/mobile/src/**', 'packages/core/src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_IN_HERMES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': ['error', { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE }],
      'no-restricted-globals': ['error', 'crypto', 'Buffer', 'window', 'document', 'localStorage', '__DEV__'],
    },
  },
);
