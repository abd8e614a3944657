import type { TemplateContent } from '../api/templates.ts';
import { classifySentence } from '../sentences/classify-sentence.ts';
import { collapseWhitespace } from '../sentences/words.ts';
import type { SentenceContent } from '../story/create-story.ts';
import { maskReaderName } from '../story/reader-name.ts';
import { listOrdinaryPages } from '../story/story-content.ts';
import { hasWritingRules } from '../story/story-language.ts';
import type { Story } from '../story/story-schema.ts';

export type TemplateTextLocation =
  { kind: 'title' | 'situation' } | { kind: 'sentence'; pageIndex: number; sentenceIndex: number };

/** Keeps only the public fields, masks `readerName`, and drops blank sentences and pages. */
function sanitizeContent({ title, situation, language, pages }: TemplateContent, readerName: string): TemplateContent {
  function maskText(text: string): string {
    return maskReaderName(collapseWhitespace(text), readerName);
  }

  function maskSentences(sentences: SentenceContent[]): SentenceContent[] {
    return sentences.map(({ text, type }) => ({ text: maskText(text), type })).filter(({ text }) => text !== '');
  }

  return {
    title: maskText(title),
    situation: maskText(situation),
    language,
    pages: pages
      .map(({ sentences }) => ({ sentences: maskSentences(sentences) }))
      .filter(({ sentences }) => sentences.length > 0),
  };
}

export function buildTemplateContent(story: Story, readerName: string): TemplateContent {
  return sanitizeContent({ ...story, pages: listOrdinaryPages(story) }, readerName);
}

/** Masks `readerName` in `text` too. A blank `text` removes a sentence. */
export function setTemplateText(
  content: TemplateContent,
  location: TemplateTextLocation,
  text: string,
  readerName: string,
): TemplateContent {
  if (location.kind !== 'sentence') {
    return sanitizeContent({ ...content, [location.kind]: text }, readerName);
  }
  const pages = content.pages.map((page, pageIndex) => ({
    sentences: page.sentences.map((sentence, sentenceIndex) => {
      if (pageIndex !== location.pageIndex || sentenceIndex !== location.sentenceIndex || text === sentence.text) {
        return sentence;
      }
      return { text, type: hasWritingRules(content.language) ? classifySentence(text) : sentence.type };
    }),
  }));
  return sanitizeContent({ ...content, pages }, readerName);
}

/** The title, the situation and each page, as one paragraph each. */
export function joinTemplateText({ title, situation, pages }: TemplateContent): string {
  const pageTexts = pages.map(({ sentences }) => sentences.map(({ text }) => text).join(' '));
  return [title, situation, ...pageTexts].filter((text) => text !== '').join('\n\n');
}
