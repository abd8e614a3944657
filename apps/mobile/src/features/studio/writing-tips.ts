import { checkSentence } from '@social-story/core/sentences/check-sentence.ts';
import { isThirdPersonAboutReader } from '@social-story/core/sentences/third-person.ts';
import type { Sentence } from '@social-story/core/story/page-schema.ts';
import { hasWritingRules } from '@social-story/core/story/story-language.ts';
import { action, computedStruct, makeObservable, observable } from 'mobx';
import type { StoryEditor } from './story-editor.ts';

export interface Tip {
  ruleId: string;
  reason: string;
  rewrite: string | null;
}

const THIRD_PERSON_TIP: Tip = {
  ruleId: 'third-person',
  reason: 'If this is about the reader, try saying it with “I” and “my”.',
  rewrite: null,
};

/** Chooses the one tip to show for a sentence. Dismissals last until Studio closes. */
export class WritingTips {
  readonly #dismissedKeys = observable.set<string>();
  readonly #storyEditor: StoryEditor;

  constructor(storyEditor: StoryEditor) {
    this.#storyEditor = storyEditor;
    // Structural comparison keeps a keystroke, which replaces the story, from invalidating every sentence.
    makeObservable(this, { options: computedStruct, dismissTip: action });
  }

  get options(): { isEnabled: boolean; isOutline: boolean; readerName: string } {
    const { story, isReadOnly } = this.#storyEditor;
    return {
      isEnabled: story !== undefined && !isReadOnly && hasWritingRules(story.language),
      isOutline: story?.writer === 'outline',
      readerName: story?.answers.readerName ?? '',
    };
  }

  findTip(sentence: Sentence): Tip | undefined {
    const { isEnabled, isOutline, readerName } = this.options;
    if (!isEnabled) {
      return undefined;
    }
    const tips: Tip[] = checkSentence(sentence.text);
    if (isOutline && isThirdPersonAboutReader(sentence.text, readerName)) {
      tips.unshift(THIRD_PERSON_TIP);
    }
    return tips.find(({ ruleId }) => !this.#dismissedKeys.has(`${sentence.id}/${ruleId}`));
  }

  dismissTip(sentence: Sentence, { ruleId }: Tip): void {
    this.#dismissedKeys.add(`${sentence.id}/${ruleId}`);
  }
}
