const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'android/',
    'ios/',
    'test-results/',
    'src/api/schema.d.ts',
  ]),
  expoConfig,
  {
    rules: {
      complexity: ['error', 10],
      'max-depth': ['error', 4],
      'max-lines': ['error', 300],
      'max-lines-per-function': ['error', 120],
      'no-empty': 'error',
      'prefer-const': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { patterns: ['**/dev/**', '**/test/**'] }],
    },
  },
  { files: ['**/*.test.js', 'test/**'], languageOptions: { globals: globals.jest } },
  { files: ['**/*.config.js', 'e2e/**', 'scripts/**'], languageOptions: { globals: globals.node } },
]);
