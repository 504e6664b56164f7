import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

const BABEL_PATTERN = '\\.[jt]sx?$';
const ES_MODULE_PACKAGES = [
  '@firebase',
  '@shopify/flash-list',
  'firebase',
  'kdbush',
  'lucide-react-native',
  'supercluster',
  'uuid',
];

function createProject({ watchPlugins, ...preset }, testMatch) {
  const [babelJest, babelOptions] = preset.transform[BABEL_PATTERN];
  const babelTransform = [babelJest, { ...babelOptions, presets: ['babel-preset-expo'] }];
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    ...preset,
    rootDir: '.',
    testMatch,
    modulePathIgnorePatterns: ['<rootDir>/build/'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { ...preset.transform, [BABEL_PATTERN]: babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      // The environment loads its modules natively.
      '/test/support/screen/environment/',
      ...otherPatterns,
    ],
    testEnvironment: '<rootDir>/test/support/screen/environment/ScreenTestEnvironment.js',
    setupFilesAfterEnv: [
      '<rootDir>/test/support/screen/setUpDeviceMocks.js',
      '<rootDir>/test/support/screen/setUpLifecycle.js',
    ],
  };
}

export default {
  rootDir: '..',
  testTimeout: 180_000,
  projects: [
    createProject(iosPreset, ['**/*.screen.test.js']),
    createProject(androidPreset, ['**/*.journey.screen.test.js']),
  ],
};
