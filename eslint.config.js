const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const forbid = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const react = '^(react|expo|@expo|@react-native|@reduxjs)';

module.exports = defineConfig([
  { ignores: ['dist', 'data', 'out', 'test-results', '.expo', 'android', 'ios'] },
  expo,
  {
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
    rules: {
      // The type checker covers these, and they are most of the linter's time.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './app', from: ['./server', './scripts', './tests'] },
            { target: './components', from: ['./app', './server', './scripts', './tests'] },
            { target: './store', from: ['./app', './components', './server', './scripts', './tests'] },
            { target: './store/model', from: './store', except: ['./model'] },
            { target: './server', from: ['./app', './components', './scripts', './tests'] },
            { target: './server', from: './store', except: ['./model'] },
          ],
        },
      ],
    },
  },
  {
    files: ['{app,components,store,server,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // A schema and its type share a name.
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  { files: ['tests/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  forbid(['{app,components,store}/**'], { regex: '^node:', message: 'The app does not run on Node.' }),
  forbid(['store/model/**'], {
    regex: `${react}|^node:|^@shopify`,
    message: 'The model is pure TypeScript.',
  }),
  forbid(['components/mount/draw/**'], { regex: `${react}|^node:`, message: 'The renderer has no React.' }),
]);
