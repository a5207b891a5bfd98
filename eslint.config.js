const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const { configs: typescript } = require('typescript-eslint');

const APP_SOURCE = ['App.tsx', 'index.tsx', '{app,components,lib}/**/*.{ts,tsx}'];
const SOURCE = [...APP_SOURCE, '{contract,functions/src}/**/*.ts'];
const TESTS = ['**/__tests__/**', 'test/**'];

const PHONE_ONLY_MODULES = [
  '@react-native-community/datetimepicker',
  'expo-file-system',
  'expo-location',
  'expo-secure-store',
  'expo-sensors',
  'expo-sqlite',
  'react-native-maps',
  'react-native-webview',
];

const forbid = (target, from) => ({
  target,
  from,
  message: 'Imports run app → components → lib → contract ← functions, and never to dev or test.',
});

const rulesOf = (configs) => Object.assign({}, ...configs.map((config) => config.rules));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'functions/build', 'android', 'ios']),
  expo,
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      // tsc and the bundler check these, far faster than by parsing every dependency.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: [...SOURCE, 'dev/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...rulesOf(typescript.recommendedTypeChecked),
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: SOURCE,
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            forbid('.', ['dev', 'test']),
            forbid('app', ['functions']),
            forbid('components', ['app', 'functions']),
            forbid('lib', ['app', 'components', 'functions']),
            forbid('contract', ['app', 'components', 'lib', 'functions']),
            forbid('functions', ['app', 'components', 'lib']),
          ],
        },
      ],
    },
  },
  {
    files: APP_SOURCE,
    ignores: ['lib/device/**', ...TESTS],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: PHONE_ONLY_MODULES, message: 'Go through lib/services.ts.' }] },
      ],
    },
  },
  {
    files: ['lib/geo/*.ts', 'contract/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['react*', 'expo*', '@expo/*'], message: 'This code stays pure.' }] },
      ],
    },
  },
]);
