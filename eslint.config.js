const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// A folder of src/ may import only from those after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'widget',
  'hooks',
  'store',
  'services',
  'api',
  'domain',
  'i18n',
  'theme',
];

const upwardImports = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
  message: 'Imports point down the layers: see docs/architecture.md.',
}));

const toolingImports = {
  target: ['./src', './App.tsx', './index.ts'],
  from: ['./dev', './test', './scripts'],
  message: 'The app must build with dev/, test/ and scripts/ deleted.',
};

module.exports = defineConfig([
  { ignores: ['ios', 'android', 'dist', 'coverage', '**/.expo'] },
  expo,
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      curly: ['error', 'multi-line'],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'import/no-restricted-paths': ['error', { zones: [toolingImports, ...upwardImports] }],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage'],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', '@react*', 'expo*', '@expo*'] }],
    },
  },
]);
