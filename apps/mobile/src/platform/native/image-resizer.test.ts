import { File } from 'expo-file-system';
import { createNativeImageResizer } from './image-resizer.ts';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const { manipulate } = jest.requireMock('expo-image-manipulator').ImageManipulator;
const encodedFile = new File('file:///mock/cache/encoded.jpg');

beforeEach(async () => {
  await encodedFile.write('jpeg');
  const image = { saveAsync: jest.fn(async () => ({ uri: encodedFile.uri, base64: 'anBlZw==' })), release: jest.fn() };
  manipulate.mockReturnValue({ renderAsync: async () => image, release: jest.fn() });
});

test('returns the base64 data of the scaled image', async () => {
  expect(await createNativeImageResizer().resizeToBase64Jpeg('documents/a.jpg', 1000)).toBe('anBlZw==');
  expect(manipulate).toHaveBeenCalledWith('file:///mock/document/a.jpg', { maxWidth: 1000, maxHeight: 1000 });
});

test('leaves no file behind', async () => {
  await createNativeImageResizer().resizeToBase64Jpeg('documents/a.jpg', 1000);

  expect(encodedFile.exists).toBe(false);
});
