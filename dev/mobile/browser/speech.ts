import { runInForeground } from '@social-story/mobile/platform/native/run-in-foreground.ts';
import type { SpeakOptions, Speech } from '@social-story/mobile/platform/speech.ts';

function listLocalVoices(language: string): SpeechSynthesisVoice[] {
  return speechSynthesis.getVoices().filter((voice) => voice.localService && voice.lang.split('-')[0] === language);
}

async function speakText(text: string, options: SpeakOptions, signal: AbortSignal): Promise<void> {
  speechSynthesis.cancel();
  const voices = listLocalVoices(options.language);
  const voice = voices.find(({ voiceURI }) => voiceURI === options.voiceId) ?? voices[0];
  if (!voice) {
    throw new Error(`no local voice for language ${options.language}`);
  }
  if (signal.aborted) {
    return;
  }
  await new Promise((resolve) => {
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.voice = voice;
    utterance.rate = options.rate;
    utterance.onboundary = ({ charIndex, charLength }) =>
      options.onWord?.({ start: charIndex, end: charIndex + charLength });
    utterance.onend = resolve;
    // A browser reports `cancel` as an error.
    utterance.onerror = resolve;
    signal.addEventListener('abort', () => speechSynthesis.cancel());
    speechSynthesis.speak(utterance);
  });
}

export function createBrowserSpeech(): Speech {
  // The first call starts loading the list.
  speechSynthesis.getVoices();
  return {
    listVoices: async (language) => listLocalVoices(language).map(({ voiceURI, name }) => ({ id: voiceURI, name })),
    speak: (text, options) => runInForeground(options.signal, (signal) => speakText(text, options, signal)),
  };
}
