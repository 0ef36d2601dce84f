const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// Each layer may import only from those after it.
const LAYERS = ['screens', 'src/screens', 'src/containers', 'components', 'stores', 'services'];

const zones = LAYERS.flatMap((layer, depth) =>
  LAYERS.slice(0, depth).map((above) => ({ target: `./${layer}`, from: `./${above}` })),
);

const banned = (files, group, ignores = []) => ({
  files,
  ignores: ['**/*.test.*', '**/fakes/**', ...ignores],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
});

module.exports = defineConfig([
  { ignores: ['dist', 'dist-phones', '.expo', 'test-results', 'ios', 'android'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // These read every imported module, which oxlint does far sooner. It also finds circles: see .oxlintrc.json.
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        { zones: [...zones, { target: './components', from: './stores' }] },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/*.test.*', 'e2e/**', '**/fakes/**', '**/fixtures/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    // React Compiler memoizes. `memo` is for the rows of a list alone, which it cannot cache one by one.
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression[callee.name=/^use(Memo|Callback)$/]',
          message: 'Leave this to React Compiler.',
        },
      ],
    },
  },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright's fixtures take a callback named `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  banned(['components/**'], ['react-redux', '@react-navigation/*']),
  banned(['stores/**'], ['react', 'react-native', 'react-redux']),
  banned(['services/device/**'], ['react', '@/*']),
  banned(['services/**'], ['react', 'react-native', 'expo*', '@/*', '**/device/*'], ['services/device/**']),
]);
