import type { TemplateContent } from '../api/templates.ts';
import { wrapText } from '../sentences/wrap-sentence.ts';
import { createEmptyAnswers } from '../story/answers-schema.ts';
import { createDraftPages } from '../story/create-draft-pages.ts';
import { createStory, type EditContext } from '../story/create-story.ts';
import { STORY_LIMITS } from '../story/limits.ts';
import { unmaskReaderName } from '../story/reader-name.ts';
import type { Story } from '../story/story-schema.ts';
import { joinTemplateText } from './template-content.ts';

export function hasReaderNamePlaceholder(content: TemplateContent): boolean {
  const text = joinTemplateText(content);
  return unmaskReaderName(text, 'reader') !== text;
}

/** A title or situation that `readerName` makes too long is shortened, and ends in an ellipsis. */
export function createStoryFromTemplate(
  { id, title, situation, language, pages }: TemplateContent & { id: string },
  readerName: string,
  context: EditContext,
): Story {
  function unmaskText(maskedText: string, maxLength: number): string {
    const text = unmaskReaderName(maskedText, readerName);
    return text.length <= maxLength ? text : `${wrapText(text, maxLength - 1)[0]}…`;
  }

  return createStory(
    {
      title: unmaskText(title, STORY_LIMITS.titleLength),
      situation: unmaskText(situation, STORY_LIMITS.situationLength),
      language,
      answers: { ...createEmptyAnswers(), readerName },
      templateId: id,
      pages: createDraftPages({ pages, readerName, language }, context),
    },
    context,
  );
}
