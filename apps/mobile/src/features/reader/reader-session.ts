import { listReaderSteps, type ReaderStep } from '@social-story/core/reading/reader-steps.ts';
import { joinSpokenLines } from '@social-story/core/reading/spoken-text.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { partition } from 'es-toolkit';
import { action, makeObservable, observable, reaction } from 'mobx';
import { MOTION_DURATION_MS } from '../../components/theme.ts';
import type { Dependencies } from '../../use-cases/dependencies.ts';
import { logReading } from '../../use-cases/log-reading.ts';
import { BreathGuide } from '../activities/breath-guide.ts';
import { Playback } from '../narration/playback.ts';

export interface SessionStep extends ReaderStep {
  /** Set for a breath activity. */
  breathGuide: BreathGuide | null;
}

function createSessionStep(step: ReaderStep): SessionStep {
  return { ...step, breathGuide: step.activity?.type === 'breath' ? new BreathGuide(step.activity.breathCount) : null };
}

/** One reading of a story. It keeps the document that it started with, so a sync never changes a page mid-story. */
export class ReaderSession {
  /** Equal to `steps.length` once the story is finished. */
  stepIndex = 0;
  /** While true, further turns are ignored, so rapid repeated taps count once. */
  isTurning = false;
  readonly story: Story;
  readonly steps: SessionStep[];
  readonly playback: Playback;

  readonly #dependencies: Dependencies;

  constructor(dependencies: Dependencies, story: Story) {
    this.#dependencies = dependencies;
    this.story = story;
    this.steps = listReaderSteps(story).map(createSessionStep);
    this.playback = new Playback(dependencies);
    makeObservable(this, {
      stepIndex: observable,
      isTurning: observable,
      showNextStep: action,
      showPreviousStep: action,
    });
  }

  /** Undefined once the story is finished. */
  get currentStep(): SessionStep | undefined {
    return this.steps[this.stepIndex];
  }

  get isLastStep(): boolean {
    return this.stepIndex === this.steps.length - 1;
  }

  get canPlayAudio(): boolean {
    const { isReadAloudEnabled } = this.#dependencies.stores.readerSettings.get();
    const step = this.currentStep;
    // A breath guide in progress shows its own instructions in place of `step.lines`.
    if (!step || step.breathGuide?.state) {
      return false;
    }
    return step.narration !== null || (isReadAloudEnabled && step.lines.length > 0);
  }

  /** Call when the Reader gains focus, and call the result when it loses focus. */
  activate(): () => void {
    const { deviceStatus } = this.#dependencies.stores;
    const stopWatchingForeground = reaction(
      () => deviceStatus.isForeground,
      (isForeground) => {
        if (!isForeground) {
          this.#stopStep();
        }
      },
    );
    this.#startAutoPlay();
    return () => {
      stopWatchingForeground();
      this.#stopStep();
    };
  }

  /** On the last step, finishes the story. */
  showNextStep(): void {
    if (this.isTurning || !this.currentStep) {
      return;
    }
    if (this.isLastStep) {
      this.#logReading();
    }
    this.#showStep(this.stepIndex + 1);
  }

  showPreviousStep(): void {
    if (!this.isTurning && this.currentStep && this.stepIndex > 0) {
      this.#showStep(this.stepIndex - 1);
    }
  }

  /** Plays the step's recording, or else reads its text aloud. */
  playAudio(): void {
    const step = this.currentStep;
    if (step?.narration) {
      this.playback.playClip(this.story.id, step.narration);
    } else if (step && this.canPlayAudio) {
      this.playback.speakText(joinSpokenLines(step.lines), this.story.language);
    }
  }

  #showStep(stepIndex: number): void {
    this.#stopStep();
    this.stepIndex = stepIndex;
    this.isTurning = true;
    setTimeout(
      action(() => (this.isTurning = false)),
      MOTION_DURATION_MS,
    );
    this.#startAutoPlay();
  }

  #stopStep(): void {
    this.playback.stop();
    this.currentStep?.breathGuide?.pause();
  }

  #startAutoPlay(): void {
    if (this.#dependencies.stores.readerSettings.get().isAutoPlayEnabled) {
      this.playAudio();
    }
  }

  #logReading(): void {
    // No step can be skipped, so every one was shown. A breath activity is done only if its guide ran to the end.
    const [pageSteps, activitySteps] = partition(this.steps, ({ activity }) => activity === null);
    logReading(this.#dependencies, {
      storyId: this.story.id,
      pagesViewed: pageSteps.length,
      activitiesDone: activitySteps.filter(({ breathGuide }) => breathGuide?.hasCompleted ?? true).length,
    });
  }
}
