/* eslint-disable @typescript-eslint/no-require-imports -- Each entry imports modules that throw on the other platform. */
if (process.env.EXPO_OS === 'web') {
  require('./browser-entry.ts');
} else {
  require('./phone-entry.ts');
}
