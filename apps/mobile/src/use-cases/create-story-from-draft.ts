import { createTitle } from '@social-story/core/drafts/create-title.ts';
import type { Draft } from '@social-story/core/drafts/draft-schema.ts';
import { createDraftPages } from '@social-story/core/story/create-draft-pages.ts';
import { createStory } from '@social-story/core/story/create-story.ts';
import { STORY_LIMITS } from '@social-story/core/story/limits.ts';
import { unmaskReaderName } from '@social-story/core/story/reader-name.ts';
import type { Story, Writer } from '@social-story/core/story/story-schema.ts';
import { isEqual } from 'es-toolkit';
import { createEmptyForm, type NewStoryForm } from '../storage/new-story-form.ts';
import type { Dependencies } from './dependencies.ts';
import { normalizeForm } from './draft-request.ts';

interface DraftSource {
  storyId: string;
  form: NewStoryForm;
  writer: Writer;
  draft: Draft;
}

function getTitle({ draft, form }: DraftSource): string {
  const title = unmaskReaderName(draft.title ?? '', form.readerName).trim();
  return title !== '' && title.length <= STORY_LIMITS.titleLength ? title : createTitle(form.situation);
}

/** Adds the story to the library, and clears the New Story form if it still holds the same answers. */
export function createStoryFromDraft({ services, stores }: Dependencies, source: DraftSource): Story {
  const { situation, ...answers } = source.form;
  const language = source.draft.language ?? 'en';
  const pages = createDraftPages({ pages: source.draft.pages, readerName: answers.readerName, language }, services);
  const story = createStory(
    { id: source.storyId, title: getTitle(source), situation, answers, language, writer: source.writer, pages },
    services,
  );
  stores.stories.addStory(story);
  if (isEqual(normalizeForm(stores.newStoryForm.get()), source.form)) {
    stores.newStoryForm.set(createEmptyForm());
  }
  return story;
}
