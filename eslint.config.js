const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer imports only the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'store',
  'services',
  'i18n',
  'domain',
  'data',
  'utils',
];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./app/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./app/${upperLayer}`),
  message: `Imports point one way: ${LAYERS.join(' → ')}.`,
}));

const productionZone = {
  target: ['./app', './index.ts'],
  from: ['./dev', './test', './e2e', './benchmarks'],
  message: 'Production code does not import development or test code.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', 'ios', 'android', '**/.expo', 'test-results']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // The compiler checks these, and the rules parse every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['app/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, productionZone] }],
      'no-restricted-imports': [
        'error',
        ...['date-fns', 'date-fns-tz', '@expo/vector-icons', '@expo-google-fonts/inter'].map(
          (name) => ({ name, message: 'Import by subpath, so that unused code stays out.' }),
        ),
      ],
    },
  },
  {
    files: ['app/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "JSXAttribute[name.name='style'] :not(CallExpression, Property) > ArrayExpression",
          message:
            "Use StyleSheet.flatten: NativeWind's web runtime appends to a style array, which the React Compiler reuses.",
        },
      ],
    },
  },
  {
    files: ['app/{domain,data,utils}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: ['date-fns', 'date-fns-tz'],
          patterns: [{ regex: '^@?(react|expo)', message: 'This layer runs under plain Node.' }],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'This layer has no clock: take `today` as a parameter.',
        },
      ],
    },
  },
]);
