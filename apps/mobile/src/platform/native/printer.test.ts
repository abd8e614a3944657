import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { resolveUri } from './file-uris.ts';
import { createNativePrinter } from './printer.ts';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.useFakeTimers();

const job = { html: '<p>Hello</p>', pageSize: { width: 595.28, height: 841.89 }, fileName: 'The dentist.pdf' };

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    const file = new File('file:///mock/cache/random-name.pdf');
    await file.write('%PDF');
    return { uri: file.uri, numberOfPages: 1 };
  });
});

test('renders with an integer page size and no text zoom', async () => {
  await createNativePrinter().createPdf(job);

  expect(printToFileAsync).toHaveBeenCalledWith({ html: '<p>Hello</p>', width: 595, height: 842, textZoom: 100 });
});

test('gives the PDF the requested name', async () => {
  const file = new File(resolveUri(await createNativePrinter().createPdf(job)));

  expect([file.name, await file.text()]).toEqual(['The dentist.pdf', '%PDF']);
});

test('renders one job at a time', async () => {
  jest.mocked(printToFileAsync).mockReturnValueOnce(new Promise(() => {}));
  const printer = createNativePrinter();

  void Promise.allSettled([printer.createPdf(job), printer.print(job)]);
  await jest.advanceTimersByTimeAsync(89_000);

  expect(printToFileAsync).toHaveBeenCalledTimes(1);
  jest.clearAllTimers();
});

test('rejects a stalled job and continues with the next', async () => {
  jest.mocked(printToFileAsync).mockReturnValueOnce(new Promise(() => {}));
  const printer = createNativePrinter();

  const results = Promise.allSettled([printer.createPdf(job), printer.createPdf(job)]);
  await jest.advanceTimersByTimeAsync(90_000);

  expect(await results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});

test('prints the rendered PDF', async () => {
  await createNativePrinter().print(job);

  expect(printAsync).toHaveBeenCalledWith({ uri: expect.stringMatching(/\/The%20dentist\.pdf$/) });
});

test('resolves when the user closes the print dialog', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(createNativePrinter().print(job)).resolves.toBeUndefined();
});

test('rejects when printing fails', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(new Error('printer is offline'));

  await expect(createNativePrinter().print(job)).rejects.toThrow('printer is offline');
});

test('reads the bundled font as base64', async () => {
  const asset = Asset.fromURI('file:///mock/cache/font.ttf');
  asset.localUri = asset.uri;
  asset.downloaded = true;
  await new File(asset.uri).write('font');
  jest.spyOn(Asset, 'fromModule').mockReturnValue(asset);

  expect(await createNativePrinter().loadFontBase64(400)).toBe('Zm9udA==');
});
