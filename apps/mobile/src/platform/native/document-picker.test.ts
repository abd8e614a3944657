import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { createNativeDocumentPicker } from './document-picker.ts';
import { resolveUri } from './file-uris.ts';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

test('accepts files of every type', async () => {
  await createNativeDocumentPicker().pickDocument();

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test('resolves with null on cancel', async () => {
  expect(await createNativeDocumentPicker().pickDocument()).toBeNull();
});

test('resolves with the path of the picked content', async () => {
  const asset = { uri: 'file:///mock/cache/picked.zip', name: 'picked.zip', lastModified: 0 };
  await new File(asset.uri).write('PK');
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets: [asset] });

  const path = await createNativeDocumentPicker().pickDocument();

  expect(path && (await new File(resolveUri(path)).text())).toBe('PK');
});
