const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];
const APP_FILES = ['index.tsx', 'app/**', 'lib/**'];

const IMPORT_ZONES = [
  { target: ['./index.tsx', './app', './lib'], from: ['./dev', './test', './scripts', './e2e'] },
  { target: './lib', from: './app' },
  { target: './app', from: './lib', except: ['./features'] },
  { target: './lib/domain', from: './lib', except: ['./domain'] },
  {
    target: './lib/import',
    from: './lib',
    except: ['./import', './domain', './services/types.ts'],
  },
  { target: './lib/!(features)/**', from: './lib/features' },
  { target: './lib/!(features|components)/**', from: './lib/components' },
  {
    target: ['./lib/components', './lib/theme', './lib/i18n'],
    from: './lib',
    except: ['./components', './theme', './i18n', './domain'],
  },
];

const MISSING_ON_HERMES = ['toSorted', 'groupBy', 'formatToParts'].map((property) => ({
  property,
  message: 'Hermes does not implement this method on every platform.',
}));

const RESTRICTED_SYNTAX = [
  {
    selector:
      ':matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > JSXExpressionContainer > Literal',
    message: 'React Native renders a string only inside <Text>.',
  },
  {
    selector: 'Property[key.name="signDisplay"]',
    message: 'Intl.NumberFormat on iOS ignores signDisplay.',
  },
  {
    selector: 'Identifier[name="__DEV__"]',
    message: 'Pass environment differences through Services.',
  },
  {
    selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
    message: 'Pass environment differences through Services.',
  },
];

const LITERAL_STYLE_SYNTAX = [
  {
    selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
    message: 'Use a color token from lib/theme.',
  },
  {
    selector: 'Property[key.name="fontSize"] > Literal',
    message: 'Use a typography token from lib/theme.',
  },
  {
    selector: 'JSXText[value=/[A-Za-z]{2}/]',
    message: 'Move user-facing text to lib/i18n/locales.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server', '**/*.generated.ts', 'test-results']),
  expoConfig,
  { settings: { 'import/resolver': { typescript: true } } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: [...TEST_FILES, 'test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      'no-restricted-properties': [
        'error',
        ...['it', 'test', 'describe'].map((object) => ({ object, property: 'only' })),
      ],
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX, ...LITERAL_STYLE_SYNTAX],
    },
  },
  { files: ['lib/theme/**'], rules: { 'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX] } },
  {
    files: ['lib/domain/**', 'lib/import/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }],
    },
  },
]);
