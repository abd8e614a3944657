import { sortBy } from 'es-toolkit';
import { getLocales } from 'expo-localization';
import * as ExpoSpeech from 'expo-speech';
import { Platform } from 'react-native';
import type { SpeakOptions, Speech } from '../speech.ts';
import { runInForeground } from './run-in-foreground.ts';

/** Joke voices such as "Bad News", and the robotic Eloquence set. */
const IOS_NOVELTY_VOICE_PATTERN = /^com\.apple\.(speech\.synthesis|eloquence)\./;
/** Google's engine names an on-device voice like `en-us-x-sfg-local`, and Samsung's like `en-US-SMTf00`. */
const ANDROID_ON_DEVICE_VOICE_PATTERN = /local|-SMT/i;
/** Up to Android 14, `java.util.Locale` reports Hebrew and Indonesian by their obsolete codes. */
const LANGUAGES_BY_OBSOLETE_CODE: Record<string, string> = { iw: 'he', in: 'id' };

function getVoiceLanguage(voice: ExpoSpeech.Voice): string {
  const [code = ''] = voice.language.split('-');
  return LANGUAGES_BY_OBSOLETE_CODE[code] ?? code;
}

function isSuitableVoice({ identifier }: ExpoSpeech.Voice): boolean {
  if (Platform.OS === 'android') {
    // A network voice transmits the text, and only the identifier tells the two kinds apart.
    return ANDROID_ON_DEVICE_VOICE_PATTERN.test(identifier) && !/network/i.test(identifier);
  }
  return !IOS_NOVELTY_VOICE_PATTERN.test(identifier);
}

/** The accent of the user's region first, then the higher quality. */
async function listSystemVoices(language: string): Promise<ExpoSpeech.Voice[]> {
  const regionalTag = `${language}-${getLocales()[0].regionCode}`;
  const voices = await ExpoSpeech.getAvailableVoicesAsync();
  return sortBy(
    voices.filter((voice) => getVoiceLanguage(voice) === language && isSuitableVoice(voice)),
    [(voice) => voice.language !== regionalTag, (voice) => voice.quality !== ExpoSpeech.VoiceQuality.Enhanced],
  );
}

async function selectVoice({ language, voiceId }: SpeakOptions): Promise<ExpoSpeech.SpeechOptions> {
  const voices = await listSystemVoices(language);
  const requestedVoice = voices.find(({ identifier }) => identifier === voiceId);
  const voice = requestedVoice ?? voices[0];
  if (!voice) {
    throw new Error(`no on-device voice for language ${language}`);
  }
  if (Platform.OS === 'ios' && !requestedVoice) {
    // Given only a language tag, iOS uses the voice that the user chose in the system settings.
    return { language: voice.language };
  }
  // Android ignores a language that has a region.
  return { language, voice: voice.identifier };
}

async function speakText(text: string, options: SpeakOptions, signal: AbortSignal): Promise<void> {
  // `speak` queues behind the current utterance.
  await ExpoSpeech.stop();
  const voiceOptions = await selectVoice(options);
  if (signal.aborted) {
    return;
  }
  await new Promise<void>((resolve, reject) => {
    signal.addEventListener('abort', () => resolve(ExpoSpeech.stop()));
    ExpoSpeech.speak(text, {
      ...voiceOptions,
      rate: options.rate,
      // The app's own iOS session may be in a recording category, or about to be deactivated after a clip.
      useApplicationAudioSession: false,
      onBoundary({ charIndex, charLength }: { charIndex: number; charLength: number }) {
        if (!signal.aborted) {
          options.onWord?.({ start: charIndex, end: charIndex + charLength });
        }
      },
      onDone: resolve,
      onStopped: resolve,
      onError: reject,
    });
  });
}

export function createNativeSpeech(): Speech {
  return {
    async listVoices(language) {
      const voices = await listSystemVoices(language);
      return voices.map(({ identifier, name }) => ({ id: identifier, name }));
    },
    speak: (text, options) => runInForeground(options.signal, (signal) => speakText(text, options, signal)),
  };
}
