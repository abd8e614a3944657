import { findPage, updatePage } from '@social-story/core/story/edit-pages.ts';
import type { Narration } from '@social-story/core/story/page-schema.ts';
import { action, makeObservable, observable, observableRef, runInAction, when } from 'mobx';
import type { Dependencies } from '../../use-cases/dependencies.ts';
import { recordNarration, type NarrationOutcome, type PageLocation } from '../../use-cases/record-narration.ts';
import { Playback } from './playback.ts';

const LEVEL_COUNT = 27;
const SILENT_LEVELS: readonly number[] = Array.from({ length: LEVEL_COUNT }, () => 0);

/** Records, replays and deletes the clip of one page. */
export class PageRecorder {
  /** True until the clip is saved. */
  isRecording = false;
  durationMs = 0;
  /** The latest microphone levels from 0 to 1, oldest first. */
  levels = SILENT_LEVELS;
  outcome: NarrationOutcome | null = null;
  readonly playback: Playback;

  readonly #dependencies: Dependencies;
  readonly #location: PageLocation;
  #stopController: AbortController | null = null;

  constructor(dependencies: Dependencies, location: PageLocation) {
    this.#dependencies = dependencies;
    this.#location = location;
    this.playback = new Playback(dependencies);
    makeObservable(this, {
      isRecording: observable,
      durationMs: observable,
      levels: observableRef,
      outcome: observable,
      recordClip: action,
    });
  }

  get narration(): Narration | null {
    const story = this.#dependencies.stores.stories.findStory(this.#location.storyId);
    return (story && findPage(story, this.#location.pageId)?.narration) ?? null;
  }

  /** Rejects if the recording or its save fails. The page then keeps its previous clip. */
  async recordClip(): Promise<void> {
    if (this.isRecording) {
      return;
    }
    this.playback.stop();
    this.#stopController = new AbortController();
    this.isRecording = true;
    this.durationMs = 0;
    this.outcome = null;
    try {
      const outcome = await recordNarration(this.#dependencies, this.#location, {
        stopSignal: this.#stopController.signal,
        onProgress: action(({ level, durationMs }) => {
          this.levels = [...this.levels.slice(1), level];
          this.durationMs = durationMs;
        }),
      });
      runInAction(() => (this.outcome = outcome));
    } finally {
      runInAction(() => {
        this.isRecording = false;
        this.levels = SILENT_LEVELS;
      });
    }
  }

  /** Stops playback and recording. Resolves once the recording is saved. */
  async stop(): Promise<void> {
    this.playback.stop();
    this.#stopController?.abort();
    await when(() => !this.isRecording);
  }

  async replayClip(): Promise<void> {
    await this.stop();
    if (this.narration) {
      this.playback.playClip(this.#location.storyId, this.narration);
    }
  }

  deleteClip(): void {
    const { storyId, pageId } = this.#location;
    this.playback.stop();
    runInAction(() => (this.outcome = null));
    this.#dependencies.stores.stories.editStory(storyId, (story) => updatePage(story, pageId, { narration: null }));
  }
}
