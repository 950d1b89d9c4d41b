const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];
const PRODUCTION_FILES = ['{domain,mobile,functions}/**/*.{ts,tsx}'];

/** A layer may import only the layers after it. */
const MOBILE_LAYERS = [
  ['screens'],
  ['components', 'hooks', 'context'],
  ['store'],
  ['api', 'services'],
];

const toMobilePaths = (directories) => directories.map((name) => `./mobile/src/${name}`);
const importZones = [
  { target: ['./domain', './mobile', './functions'], from: ['./dev', './test', './bench'] },
  { target: './domain', from: ['./mobile', './functions'] },
  { target: './mobile', from: './functions' },
  { target: './functions', from: './mobile' },
  ...MOBILE_LAYERS.slice(1).map((layer, index) => ({
    target: toMobilePaths(layer),
    from: toMobilePaths(MOBILE_LAYERS.slice(0, index + 1).flat()),
  })),
];

const typeCheckedRules = Object.assign(
  {},
  ...typescriptEslint.configs.recommendedTypeChecked.map((config) => config.rules),
);

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'dev/.data', 'screenshots', 'test-results']),
  expoConfig,
  {
    rules: {
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      // The compiler checks these, and each of them parses every imported package.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      ...typeCheckedRules,
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false, properties: false } },
      ],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['{domain,mobile}/src/**/*.{ts,tsx}'],
    ignores: ['mobile/src/api/**', '**/*.d.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['firebase/*'], message: 'Only api/ and entry points import firebase/*.' },
          ],
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "CallExpression[callee.name='waitFor'] CallExpression[callee.name='expect'] > CallExpression[callee.property.name=/AllBy/]",
          message:
            'Compare `.length`: each failed poll would format the fibers of these elements, which blocks the app for seconds.',
        },
      ],
    },
  },
  {
    files: ['test/**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'jest',
          property: 'mock',
          message: 'The files of a batch share their modules. Mock in test/support/setup*.ts.',
        },
        { property: 'only', message: 'It would skip every other test of the batch.' },
      ],
    },
  },
]);
