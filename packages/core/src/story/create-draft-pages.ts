import { chunk } from 'es-toolkit';
import { classifySentence } from '../sentences/classify-sentence.ts';
import { wrapSentence } from '../sentences/wrap-sentence.ts';
import { createPage, type EditContext, type SentenceContent } from './create-story.ts';
import { STORY_LIMITS } from './limits.ts';
import type { Page } from './page-schema.ts';
import { unmaskReaderName } from './reader-name.ts';
import { hasWritingRules } from './story-language.ts';

interface DraftPagesInput {
  pages: { sentences: SentenceContent[] }[];
  readerName: string;
  language: string;
}

/** Creates story pages from masked text, such as a writer's draft or a template. */
export function createDraftPages({ pages, readerName, language }: DraftPagesInput, context: EditContext): Page[] {
  function unmaskSentence(sentence: SentenceContent): SentenceContent[] {
    const unmaskedText = unmaskReaderName(sentence.text, readerName);
    // A writer that mislabels a directive must not make the ratio look better than it is.
    const isDirective = hasWritingRules(language) && classifySentence(unmaskedText) === 'directive';
    return wrapSentence(unmaskedText).map((text) => ({ text, type: isDirective ? 'directive' : sentence.type }));
  }

  return pages
    .flatMap((page) => chunk(page.sentences.flatMap(unmaskSentence), STORY_LIMITS.sentencesPerPage))
    .map((sentences) => createPage(sentences, context));
}
