import type { WordRange } from '@social-story/core/reading/spoken-text.ts';
import { getMediaFileName } from '@social-story/core/story/media-files.ts';
import type { Narration } from '@social-story/core/story/page-schema.ts';
import { action, makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { Dependencies } from '../../use-cases/dependencies.ts';

export type PlaybackSource = 'clip' | 'speech';

/** Plays one clip or utterance at a time. */
export class Playback {
  isPlaying = false;
  /** Set if the latest playback failed. */
  failedSource: PlaybackSource | null = null;
  wordRange: WordRange | null = null;

  readonly #dependencies: Dependencies;
  #controller: AbortController | null = null;

  constructor(dependencies: Dependencies) {
    this.#dependencies = dependencies;
    makeObservable(this, { isPlaying: observable, failedSource: observable, wordRange: observableRef, stop: action });
  }

  playClip(storyId: string, narration: Narration): void {
    const { services, stores } = this.#dependencies;
    const path = stores.media.getPath(storyId, getMediaFileName('narration', narration.id));
    void this.#playSource('clip', (signal) => services.audioPlayer.play(path, { signal }));
  }

  speakText(text: string, language: string): void {
    const { services, stores } = this.#dependencies;
    const rate = stores.readerSettings.get().speechRate;
    const onWord = action((wordRange: WordRange) => (this.wordRange = wordRange));
    void this.#playSource('speech', (signal) => services.speech.speak(text, { language, rate, onWord, signal }));
  }

  stop(): void {
    this.#controller?.abort();
    this.isPlaying = false;
    this.failedSource = null;
    this.wordRange = null;
  }

  async #playSource(source: PlaybackSource, play: (signal: AbortSignal) => Promise<void>): Promise<void> {
    this.stop();
    this.#controller = new AbortController();
    const { signal } = this.#controller;
    runInAction(() => (this.isPlaying = true));
    const [{ status }] = await Promise.allSettled([play(signal)]);
    // After an abort the state belongs to the next playback, which may already have started.
    if (!signal.aborted) {
      this.stop();
      runInAction(() => (this.failedSource = status === 'rejected' ? source : null));
    }
  }
}
