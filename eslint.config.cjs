const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const above = (target, from) => ({ target, from: from.map((folder) => `./${folder}`) });

module.exports = defineConfig([
  { ignores: ['dist/', '.expo/', 'coverage/', 'reports/', '.stryker-tmp/'] },
  expo,
  {
    // For import attributes, which plain Node needs to import JSON.
    languageOptions: { ecmaVersion: 2025, parserOptions: { ecmaVersion: 2025 } },
    rules: {
      // With no type checker, these catch a misspelled import.
      'import/named': 'error',
      'import/default': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            above(['./components', './hooks'], ['screens', 'server', 'scripts']),
            above(['./libs', './network'], ['screens', 'components', 'hooks', 'server', 'scripts']),
            above('./constants', ['screens', 'components', 'hooks', 'libs', 'network'])
          ]
        }
      ]
    }
  },
  {
    // The server, the scripts and the benchmarks run this code in plain Node.
    files: ['libs/color/**', 'libs/matching/**', 'libs/inspection/**', 'libs/formats/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', '@react*', 'expo*', '@expo/*'] }]
    }
  },
  {
    files: ['server/**', 'scripts/**', '__tests__/**', '*.cjs'],
    languageOptions: { globals: globals.node }
  },
  { files: ['__tests__/**'], languageOptions: { globals: globals.jest } }
]);
