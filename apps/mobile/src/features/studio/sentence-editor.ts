import { splitSentences } from '@social-story/core/sentences/split-sentences.ts';
import { wrapSentence } from '@social-story/core/sentences/wrap-sentence.ts';
import { getPage } from '@social-story/core/story/edit-pages.ts';
import {
  appendBlankSentence,
  deleteSentence,
  findSentence,
  moveSentence,
  replaceSentence,
  resetSentenceType,
  setSentenceText,
  setSentenceType,
  type LocatedEdit,
  type SentenceLocation,
} from '@social-story/core/story/edit-sentences.ts';
import { STORY_LIMITS } from '@social-story/core/story/limits.ts';
import type { Sentence, SentenceType } from '@social-story/core/story/page-schema.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { editOrdinaryPages } from '@social-story/core/sync/conflicts.ts';
import { action, makeObservable, observableRef } from 'mobx';
import type { EditorDependencies, StoryEditor } from './story-editor.ts';

const LONG_SENTENCE_MESSAGE = `A sentence can have up to ${STORY_LIMITS.sentenceLength} characters, so the rest continues in the next one.`;
const FULL_PAGE_MESSAGE = `A page can have up to ${STORY_LIMITS.sentencesPerPage} sentences, so the rest continues on a new page.`;

/** The focused sentence in Studio, and the edits that act on it. */
export class SentenceEditor {
  focus: SentenceLocation | null = null;

  readonly #dependencies: EditorDependencies;
  readonly #storyEditor: StoryEditor;
  /** Groups the typing in one sentence into one undo step. Undefined until the focused sentence is typed in. */
  #typingGroupKey: string | undefined;

  constructor(dependencies: EditorDependencies, storyEditor: StoryEditor) {
    this.#dependencies = dependencies;
    this.#storyEditor = storyEditor;
    makeObservable(this, {
      focus: observableRef,
      setFocus: action,
      changeText: action,
      appendSentence: action,
      moveFocused: action,
      deleteFocused: action,
    });
  }

  get focusedSentence(): Sentence | undefined {
    const { story, isReadOnly } = this.#storyEditor;
    return story && this.focus && !isReadOnly ? findSentence(story, this.focus) : undefined;
  }

  setFocus(location: SentenceLocation | null): void {
    if (this.#typingGroupKey !== undefined) {
      this.#editFocused((story, focus) => this.#normalizeSentence(story, focus), this.#typingGroupKey);
    }
    this.#typingGroupKey = undefined;
    this.focus = location;
    this.#dependencies.stores.sync.setTypedSentence(null);
  }

  /** A line break, typed or pasted, starts the next sentence. So does text past the length limit. */
  changeText(text: string): void {
    const { createUuid } = this.#dependencies.services;
    if (!text.includes('\n') && text.length <= STORY_LIMITS.sentenceLength) {
      this.#typingGroupKey ??= createUuid();
      this.#editFocused((story, focus) => setSentenceText(story, focus, text), this.#typingGroupKey);
      this.#markFocusedAsTyped();
      return;
    }
    const texts = this.#splitText(text);
    if (/\s$/.test(text)) {
      texts.push('');
    }
    this.#typingGroupKey = createUuid();
    this.#editFocused(
      (story, focus) => this.#moveFocus(this.#replaceSentence(story, focus, texts)),
      this.#typingGroupKey,
    );
  }

  /** Replaces the text as an undo step of its own. */
  rewriteFocused(text: string): void {
    this.#editFocused((story, focus) => setSentenceText(story, focus, text));
  }

  /** Null returns the sentence to automatic tagging. */
  setFocusedType(type: SentenceType | null): void {
    this.#editFocused((story, focus) => (type ? setSentenceType(story, focus, type) : resetSentenceType(story, focus)));
  }

  appendSentence(pageId: string): void {
    const { services } = this.#dependencies;
    this.setFocus(null);
    this.#typingGroupKey = services.createUuid();
    this.#storyEditor.applyEdit(
      (story) => this.#moveFocus(appendBlankSentence(story, pageId, services)),
      this.#typingGroupKey,
    );
  }

  moveFocused(offset: -1 | 1): void {
    this.#editFocused((current, focus) =>
      editOrdinaryPages(current, (story) => this.#moveFocus(moveSentence(story, focus, offset))),
    );
  }

  /** The focus moves to the previous sentence of the page, if there is one. */
  deleteFocused(): void {
    this.#editFocused((story, focus) => {
      const { sentences } = getPage(story, focus.pageId);
      const previous = sentences[sentences.findIndex(({ id }) => id === focus.sentenceId) - 1];
      this.focus = previous ? { pageId: focus.pageId, sentenceId: previous.id } : null;
      return deleteSentence(story, focus);
    });
    this.#typingGroupKey = undefined;
  }

  /** Does nothing if an undo or a remote edit has removed the focused sentence. */
  #editFocused(edit: (story: Story, focus: SentenceLocation) => Story, undoGroupKey?: string): void {
    const { focus } = this;
    if (focus && this.focusedSentence) {
      this.#storyEditor.applyEdit((story) => edit(story, focus), undoGroupKey);
    }
  }

  #moveFocus({ story, location }: LocatedEdit): Story {
    this.focus = location;
    this.#markFocusedAsTyped();
    return story;
  }

  /** Until the focus leaves the sentence, sync postpones a pull that would change it. */
  #markFocusedAsTyped(): void {
    this.#dependencies.stores.sync.setTypedSentence(
      this.focus && { ...this.focus, storyId: this.#storyEditor.storyId },
    );
  }

  /** Trims the sentence, splits it if it holds several, and removes it if it is blank. */
  #normalizeSentence(story: Story, location: SentenceLocation): Story {
    const text = findSentence(story, location)?.text ?? '';
    if (text.trim() === '') {
      return deleteSentence(story, location);
    }
    const texts = this.#splitText(text);
    if (texts.length > 1) {
      return this.#replaceSentence(story, location, texts).story;
    }
    return text === text.trim() ? story : setSentenceText(story, location, text.trim());
  }

  #splitText(text: string): string[] {
    const sentenceTexts = splitSentences(text);
    const wrappedTexts = sentenceTexts.flatMap((sentenceText) => wrapSentence(sentenceText));
    if (wrappedTexts.length > sentenceTexts.length) {
      this.#dependencies.showMessage(LONG_SENTENCE_MESSAGE);
    }
    return wrappedTexts;
  }

  #replaceSentence(story: Story, location: SentenceLocation, texts: string[]): LocatedEdit {
    const edit = replaceSentence(story, location, texts, this.#dependencies.services);
    if (edit.story.pages.length > story.pages.length) {
      this.#dependencies.showMessage(FULL_PAGE_MESSAGE);
    }
    return edit;
  }
}
