import { setImmediate } from 'node:timers/promises';
import { emitAppState } from '@social-story/test/app/setup/emit-app-state.ts';
import { Platform } from 'react-native';
import type { SpeakOptions } from '../speech.ts';
import { createNativeSpeech } from './speech.ts';

jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'GB' }] }));
jest.mock('expo-speech', () => ({
  VoiceQuality: { Enhanced: 'Enhanced' },
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

const expoSpeech = jest.requireMock('expo-speech');
const speech = createNativeSpeech();

function installVoices(os: 'ios' | 'android', languagesByIdentifier: Record<string, string>): void {
  jest.replaceProperty(Platform, 'OS', os);
  expoSpeech.getAvailableVoicesAsync.mockResolvedValue(
    Object.entries(languagesByIdentifier).map(([identifier, language]) => ({ identifier, language })),
  );
}

function speakText(options: Partial<SpeakOptions> = {}): Promise<void> {
  return speech.speak('I can wait.', { language: 'en', rate: 0.8, signal: new AbortController().signal, ...options });
}

beforeEach(() => {
  jest.clearAllMocks();
  installVoices('ios', {
    samantha: 'en-US',
    daniel: 'en-GB',
    'com.apple.speech.synthesis.voice.BadNews': 'en-GB',
    thomas: 'fr-FR',
  });
  expoSpeech.speak.mockImplementation((_text: string, options: { onDone: () => void }) => options.onDone());
});

test('lists the voices of the language, the regional one first and no novelty voice', async () => {
  expect(await speech.listVoices('en')).toEqual([{ id: 'daniel' }, { id: 'samantha' }]);
});

test('speaks with the requested voice and rate', async () => {
  await speakText({ voiceId: 'samantha' });

  expect(expoSpeech.speak).toHaveBeenCalledWith(
    'I can wait.',
    expect.objectContaining({ voice: 'samantha', rate: 0.8 }),
  );
});

test('passes iOS a language instead of a voice that is not installed', async () => {
  await speakText({ voiceId: 'removed' });

  expect(expoSpeech.speak.mock.lastCall[1]).toMatchObject({ language: 'en-GB' });
  expect(expoSpeech.speak.mock.lastCall[1]).not.toHaveProperty('voice');
});

test('passes Android a local voice and a language without a region', async () => {
  installVoices('android', { 'en-gb-x-rjs-network': 'en-GB', 'en-us-x-sfg-local': 'en-US' });

  await speakText({ voiceId: 'en-gb-x-rjs-network' });

  expect(expoSpeech.speak.mock.lastCall[1]).toMatchObject({ language: 'en', voice: 'en-us-x-sfg-local' });
});

test("speaks with a voice of Samsung's engine", async () => {
  installVoices('android', { 'en-US-default': 'en-US', 'en-US-SMTf00': 'en-US' });

  await speakText();

  expect(expoSpeech.speak.mock.lastCall[1]).toMatchObject({ voice: 'en-US-SMTf00' });
});

test.each([
  ['he', 'iw-IL'],
  ['id', 'in-ID'],
])('lists for language %s an Android voice with the obsolete tag %s', async (language, voiceLanguage) => {
  installVoices('android', { 'voice-local': voiceLanguage });

  expect(await speech.listVoices(language)).toEqual([{ id: 'voice-local' }]);
});

test('does not speak on Android without a voice that is marked local', async () => {
  installVoices('android', { 'en-gb-x-rjs-network': 'en-GB', 'en-GB-language': 'en-GB' });

  await expect(speakText()).rejects.toThrow('no on-device voice');
  expect(expoSpeech.speak).not.toHaveBeenCalled();
});

test('waits until the current utterance has stopped', async () => {
  expoSpeech.stop.mockReturnValueOnce(new Promise(() => {}));

  void speakText();
  await setImmediate();

  expect(expoSpeech.speak).not.toHaveBeenCalled();
});

test('reports word boundaries', async () => {
  const onWord = jest.fn();
  expoSpeech.speak.mockImplementation();
  void speakText({ onWord });
  await setImmediate();

  expoSpeech.speak.mock.lastCall[1].onBoundary({ charIndex: 2, charLength: 3 });

  expect(onWord).toHaveBeenCalledWith({ start: 2, end: 5 });
});

test('does not speak if the signal aborts while the voices load', async () => {
  const controller = new AbortController();
  const utterance = speakText({ signal: controller.signal });

  controller.abort();
  await utterance;

  expect(expoSpeech.speak).not.toHaveBeenCalled();
});

test('stops when the app moves to the background', async () => {
  expoSpeech.speak.mockImplementation();
  const utterance = speakText();
  await setImmediate();
  expoSpeech.stop.mockClear();

  emitAppState('background');
  await utterance;

  expect(expoSpeech.stop).toHaveBeenCalledTimes(1);
});
