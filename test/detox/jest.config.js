export default {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/detox/*.e2e.ts'],
  transform: { '\\.ts$': ['babel-jest', { presets: ['expo/internal/babel-preset'] }] },
  testEnvironment: 'detox/runners/jest/testEnvironment',
  reporters: ['detox/runners/jest/reporter'],
  globalSetup: '<rootDir>/test/detox/global-setup.ts',
  globalTeardown: '<rootDir>/test/detox/global-teardown.ts',
  maxWorkers: 1,
  testTimeout: 180_000,
};
