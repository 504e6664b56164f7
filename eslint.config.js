import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import jestPlugin from 'eslint-plugin-jest';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

import { noFeatureCycle } from './scripts/eslint/noFeatureCycle.js';
import { importDirections } from './scripts/eslint/importDirections.js';

const TEST_FILES = ['**/__tests__/**', 'test/**'];

const HERMES_MESSAGE = 'Hermes does not implement it, although Node and Chromium do.';
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatRange' },
  { property: 'formatRangeToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Locale', 'DisplayNames', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];

const BARREL_MODULES = [
  'lucide-react-native',
  'date-fns',
  'date-fns/locale',
  // These three import the barrel of date-fns.
  'date-fns-tz',
  'date-fns-tz/format',
  'date-fns-tz/formatInTimeZone',
  '@expo-google-fonts/dm-sans',
  '@expo-google-fonts/fraunces',
];

export default defineConfig([
  globalIgnores(['build/', 'screenshots/', '**/dist/', '**/.expo/', 'ios/', 'android/']),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.{js,jsx,cjs}'],
    languageOptions: { ecmaVersion: 'latest' },
    plugins: {
      studiolo: {
        rules: { 'import-directions': importDirections, 'no-feature-cycle': noFeatureCycle },
      },
    },
    // Parsing packages for their exports would take most of the lint time.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/named': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['{functions,dev,test,bench,scripts}/**', '*.config.js', ...TEST_FILES],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['index.js', '{src,functions,admin}/**/*.{js,jsx}'],
    ignores: TEST_FILES,
    rules: { 'studiolo/import-directions': 'error', 'studiolo/no-feature-cycle': 'error' },
  },
  {
    files: ['index.js', 'src/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name="formatToParts"]:matches([object.callee.property.name="NumberFormat"], [object.name=/number|currency|euro|amount/i])',
          message: 'Hermes on iOS does not implement NumberFormat.formatToParts.',
        },
      ],
      'no-restricted-imports': [
        'error',
        ...BARREL_MODULES.map((name) => ({
          name,
          message: 'Import by subpath: Metro bundles the whole barrel.',
        })),
      ],
    },
  },
  {
    files: TEST_FILES,
    extends: [jestPlugin.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assert*', 'fc.assert'] }],
      'jest/no-disabled-tests': 'error',
      'jest/no-restricted-matchers': [
        'error',
        {
          toMatchSnapshot: 'Assert literal values.',
          toMatchInlineSnapshot: 'Assert literal values.',
        },
      ],
    },
  },
  { files: ['test/contracts/**'], rules: { 'jest/no-export': 'off' } },
]);
