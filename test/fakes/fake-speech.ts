import type { SpeakOptions, Speech, Voice } from '@social-story/mobile/platform/speech.ts';
import { FakePlayback } from './fake-playback.ts';

type Utterance = SpeakOptions & { text: string };

export class FakeSpeech implements Speech {
  voicesByLanguage: Record<string, Voice[]> = { en: [{ id: 'en-voice', name: 'English voice' }] };
  /** Everything that was started, in order. */
  readonly utterances: Utterance[] = [];
  readonly #playback = new FakePlayback<Utterance>();

  get speakingText(): string | null {
    return this.#playback.listItems()[0]?.text ?? null;
  }

  async listVoices(language: string): Promise<Voice[]> {
    return this.voicesByLanguage[language] ?? [];
  }

  async speak(text: string, options: SpeakOptions): Promise<void> {
    this.finish();
    if (!this.voicesByLanguage[options.language]?.length) {
      throw new Error(`no on-device voice for language ${options.language}`);
    }
    const utterance = { ...options, text };
    this.utterances.push(utterance);
    await this.#playback.play(utterance, options.signal);
  }

  reportWord(start: number, end: number): void {
    this.#playback.listItems()[0]?.onWord?.({ start, end });
  }

  /** Lets the current utterance reach its end. */
  finish(): void {
    this.#playback.finishAll();
  }
}
