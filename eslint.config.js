const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import-x');
const globals = require('globals');

const EXTENSIONS = ['.js', '.jsx', '.mjs', '.ios.js', '.ios.jsx', '.json'];

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      'server/.venv/',
      'test-results/',
      '**/*.d.ts',
    ],
  },
  ...reactNativeConfig,
  {
    plugins: { 'import-x': importPlugin },
    settings: {
      'import-x/extensions': ['.js', '.jsx', '.mjs'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [
        importPlugin.createNodeResolver({ extensions: EXTENSIONS }),
      ],
    },
    rules: {
      // The preview's bundler accepts a misspelled import, so it is checked here.
      'import-x/named': 'error',
      'import-x/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['src/**', 'index.js'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { patterns: ['**/dev/**'] }],
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: ['**/*.mjs'],
    languageOptions: {
      globals: globals.node,
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
  },
  {
    files: ['dev/**', 'e2e/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['__tests__/**', 'jest.setup.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
];
