/** @type {Detox.DetoxConfig} */
module.exports = {
  testRunner: {
    args: { $0: 'jest', config: 'test/detox/jest.config.js' },
    jest: { setupTimeout: 300_000 },
  },
  apps: {
    ios: {
      type: 'ios.app',
      binaryPath: 'apps/mobile/ios/build/Build/Products/Release-iphonesimulator/SocialStoryCreator.app',
      build: [
        'export ENTRY_FILE="$PWD/test/detox/app-entry.ts"',
        'cd apps/mobile',
        'npx expo prebuild --platform ios',
        'xcodebuild -workspace ios/SocialStoryCreator.xcworkspace -scheme SocialStoryCreator -configuration Release -sdk iphonesimulator -derivedDataPath ios/build',
      ].join(' && '),
    },
  },
  devices: { simulator: { type: 'ios.simulator', device: { type: process.env.DETOX_DEVICE ?? 'iPhone 17' } } },
  configurations: { ios: { device: 'simulator', app: 'ios' } },
};
