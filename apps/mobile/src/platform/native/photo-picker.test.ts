import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { File } from 'expo-file-system';
import { createNativeFileSystem } from './file-system.ts';
import { createNativePhotoPicker } from './photo-picker.ts';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const imagePicker = jest.requireMock('expo-image-picker');
const { manipulate } = jest.requireMock('expo-image-manipulator').ImageManipulator;

const PICKED_URI = 'file:///mock/cache/picked.heic';
const ENCODED_URI = 'file:///mock/cache/encoded.jpg';
const libraryRequest = { source: 'library', allowsCropping: true } as const;
const cameraRequest = { source: 'camera', allowsCropping: true } as const;
const image = { saveAsync: jest.fn(), release: jest.fn() };
const context = { renderAsync: jest.fn(async () => image), release: jest.fn() };
const fileSystem = createNativeFileSystem();
const photoPicker = createNativePhotoPicker();

async function writeEncodedFile(byteCount: number): Promise<object> {
  await new File(ENCODED_URI).write(new Uint8Array(byteCount));
  return { uri: ENCODED_URI, width: 1600, height: 1200 };
}

beforeEach(async () => {
  jest.clearAllMocks();
  await new File(PICKED_URI).write('original with GPS tags');
  const result = { assets: [{ uri: PICKED_URI, mimeType: 'image/heic' }] };
  imagePicker.launchImageLibraryAsync.mockResolvedValue(result);
  imagePicker.launchCameraAsync.mockResolvedValue(result);
  imagePicker.getPendingResultAsync.mockResolvedValue(result);
  manipulate.mockImplementation(() => context);
  image.saveAsync.mockImplementation(() => writeEncodedFile(1000));
});

test('picks from the library with cropping and without a permission request', async () => {
  expect(await photoPicker.pickPhoto(libraryRequest)).toMatchObject({
    status: 'picked',
    photo: { width: 1600, height: 1200 },
  });
  expect(imagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ allowsEditing: true }));
  expect(imagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  [true, 'picked'],
  [false, 'denied'],
])('with camera permission %s, the result is %s', async (granted, status) => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted });

  expect(await photoPicker.pickPhoto(cameraRequest)).toMatchObject({ status });
});

test('reports a cancelled pick', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhoto(libraryRequest)).toEqual({ status: 'cancelled' });
});

test('re-encodes as a JPEG within 1600 px', async () => {
  await photoPicker.pickPhoto(libraryRequest);

  expect(manipulate).toHaveBeenCalledWith(PICKED_URI, { maxWidth: 1600, maxHeight: 1600 });
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8, base64: false });
});

test('lowers the quality until the file is within the byte limit', async () => {
  image.saveAsync.mockImplementationOnce(() => writeEncodedFile(1_500_001));

  await photoPicker.pickPhoto(libraryRequest);

  expect(image.saveAsync.mock.calls.map(([options]) => options.compress)).toEqual([0.8, 0.6]);
});

test('removes the copy that has the GPS tags', async () => {
  await photoPicker.pickPhoto(libraryRequest);

  expect(new File(PICKED_URI).exists).toBe(false);
});

test('releases the context and the image when saving fails', async () => {
  image.saveAsync.mockRejectedValue(new Error('no space'));

  await expect(photoPicker.pickPhoto(libraryRequest)).rejects.toThrow('no space');
  expect(image.release).toHaveBeenCalledTimes(1);
  expect(context.release).toHaveBeenCalledTimes(1);
});

test('makes the transparent pixels of a PNG white before encoding', async () => {
  await new File(PICKED_URI).write(Skia.Surface.Make(1, 1)?.makeImageSnapshot().encodeToBytes() ?? '');
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: PICKED_URI, mimeType: 'image/png' }] });
  let pixel: number[] = [];
  manipulate.mockImplementation((uri: string) => {
    const source = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(new File(uri).bytesSync()));
    const format = { width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
    pixel = [...(source?.readPixels(0, 0, format) ?? [])];
    return context;
  });

  await photoPicker.pickPhoto(libraryRequest);

  expect(pixel).toEqual([255, 255, 255, 255]);
});

test('re-encodes the pending result of a destroyed activity', async () => {
  const photo = await photoPicker.getPendingPhoto();

  expect(photo && (await fileSystem.getSize(photo.path))).toBe(1000);
});

test.each([null, { code: 'ERR_FAILED', message: 'failed' }])(
  'has no pending photo for the result %j',
  async (result) => {
    imagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await photoPicker.getPendingPhoto()).toBeNull();
  },
);
