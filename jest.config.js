import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

const SCRIPT_PATTERN = '\\.[jt]sx?$';
/** Packages that resolve to ES modules under React Native's export conditions, beyond those that the preset lists. */
const UNTRANSPILED_PACKAGES = ['mobx', '@shopify', '@siteed', 'lucide-react-native', 'fast-check', 'pure-rand'];

function createProject(displayName, { watchPlugins, passWithNoTests, ...preset }) {
  const [babelJest, babelOptions] = preset.transform[SCRIPT_PATTERN];
  // Metro implements `import()` itself; under jest it has to become `require`.
  const babelTransform = [babelJest, { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] }];
  return {
    ...preset,
    displayName,
    testMatch: ['<rootDir>/apps/mobile/**/*.test.{ts,tsx}', '<rootDir>/test/acceptance/*.test.tsx'],
    testEnvironment: '<rootDir>/test/app/setup/environment.js',
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { ...preset.transform, [SCRIPT_PATTERN]: babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
    ),
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup.js',
      '@shopify/flash-list/jestSetup.js',
      '<rootDir>/test/app/setup/mock-libraries.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/app/setup/configure-tests.ts'],
  };
}

export default {
  projects: [createProject('ios', iosPreset), createProject('android', androidPreset)],
  globalSetup: '<rootDir>/test/app/setup/global-setup.ts',
  globalTeardown: '<rootDir>/test/app/setup/global-teardown.ts',
  // The first render with a cold cache transpiles the whole app.
  testTimeout: 120_000,
};
