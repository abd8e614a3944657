import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createNativeShareSheet } from './share-sheet.ts';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test.each([
  ['android', { mimeType: 'application/zip' }],
  ['ios', {}],
] as const)('on %s, shares a file with the options %j', async (os, expected) => {
  jest.replaceProperty(Platform, 'OS', os);

  await createNativeShareSheet().shareFile('cache/story.zip', 'application/zip');

  expect(shareAsync).toHaveBeenLastCalledWith('file:///mock/cache/story.zip', expected);
});
