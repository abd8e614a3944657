import { Platform, TurboModuleRegistry } from 'react-native';
import type { LanguageModel } from '../language-model.ts';
import { createNativeLanguageModel } from './language-model.ts';

const request = { system: 'Rules', user: 'Answers', jsonSchema: { type: 'object' } };
const generateText = jest.fn();

function createModel({ os = 'ios', version = '26.1', hasModule = true, isReady = true } = {}): LanguageModel {
  const nativeModule = { getConstants: () => ({}), isAvailable: () => isReady, generateText };
  jest.replaceProperty(Platform, 'OS', os === 'ios' ? 'ios' : 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(hasModule ? nativeModule : null);
  return createNativeLanguageModel();
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [{}, 'available'],
  [{ isReady: false }, 'not-ready'],
  [{ version: '18.6' }, 'unsupported'],
  [{ hasModule: false }, 'unsupported'],
  [{ os: 'android' }, 'unsupported'],
])('reports the device %j as %s', (device, expected) => {
  expect(createModel(device).getAvailability()).toBe(expected);
});

test('sends the schema with topP and no topK, so that a retry differs', async () => {
  generateText.mockResolvedValue([{ type: 'text', text: '{}' }]);

  await createModel().generateJson(request);

  expect(generateText).toHaveBeenLastCalledWith(
    [
      { role: 'system', content: 'Rules' },
      { role: 'user', content: 'Answers' },
    ],
    { schema: { type: 'object' }, topP: 0.9 },
  );
});

test('parses the text part', async () => {
  generateText.mockResolvedValue([{ type: 'tool-call' }, { type: 'text', text: '{"pages":[]}' }]);

  expect(await createModel().generateJson(request)).toEqual({ pages: [] });
});

test('rejects output without a text part', async () => {
  generateText.mockResolvedValue([]);

  await expect(createModel().generateJson(request)).rejects.toThrow('no text part');
});
