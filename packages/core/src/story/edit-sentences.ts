import { chunk } from 'es-toolkit';
import { classifySentence } from '../sentences/classify-sentence.ts';
import { BLANK_SENTENCE, createPage, createSentence, type EditContext } from './create-story.ts';
import { findPage, getPage, getPageIndex, insertPages, updatePage } from './edit-pages.ts';
import { STORY_LIMITS, StoryLimitError } from './limits.ts';
import type { Sentence, SentenceType } from './page-schema.ts';
import { hasWritingRules } from './story-language.ts';
import type { Story } from './story-schema.ts';
import { removeUnstorableCharacters } from './text-schema.ts';

export interface SentenceLocation {
  pageId: string;
  sentenceId: string;
}

/** The result of an edit after which a sentence may be on another page. */
export interface LocatedEdit {
  story: Story;
  location: SentenceLocation;
}

export function findSentence(story: Story, { pageId, sentenceId }: SentenceLocation): Sentence | undefined {
  return findPage(story, pageId)?.sentences.find(({ id }) => id === sentenceId);
}

function getSentence(story: Story, location: SentenceLocation): Sentence {
  const sentence = findSentence(story, location);
  if (!sentence) {
    throw new Error(`sentenceId ${location.sentenceId} not found on page ${location.pageId}`);
  }
  return sentence;
}

function updateSentence(story: Story, location: SentenceLocation, update: (sentence: Sentence) => Sentence): Story {
  const sentences = getPage(story, location.pageId).sentences.map((sentence) =>
    sentence.id === location.sentenceId ? update(sentence) : sentence,
  );
  return updatePage(story, location.pageId, { sentences });
}

function applyText(sentence: Sentence, rawText: string, language: string): Sentence {
  const text = removeUnstorableCharacters(rawText);
  if (text.length > STORY_LIMITS.sentenceLength) {
    throw new StoryLimitError('sentenceLength');
  }
  const isClassified = sentence.typeSource === 'auto' && hasWritingRules(language);
  return { ...sentence, text, type: isClassified ? classifySentence(text) : sentence.type };
}

/** Reclassifies the sentence unless the user has set its type. */
export function setSentenceText(story: Story, location: SentenceLocation, text: string): Story {
  return updateSentence(story, location, (sentence) => applyText(sentence, text, story.language));
}

export function setSentenceType(story: Story, location: SentenceLocation, type: SentenceType): Story {
  return updateSentence(story, location, (sentence) => ({ ...sentence, type, typeSource: 'user' }));
}

export function resetSentenceType(story: Story, location: SentenceLocation): Story {
  return updateSentence(story, location, (sentence) =>
    applyText({ ...sentence, typeSource: 'auto' }, sentence.text, story.language),
  );
}

export function setStoryLanguage(story: Story, language: string): Story {
  if (language === story.language) {
    return story;
  }
  const pages = story.pages.map((page) => ({
    ...page,
    sentences: page.sentences.map((sentence) => applyText(sentence, sentence.text, language)),
  }));
  return { ...story, language, pages };
}

function insertSentence(story: Story, pageId: string, sentenceIndex: number, sentence: Sentence): LocatedEdit {
  const { sentences } = getPage(story, pageId);
  if (sentences.length >= STORY_LIMITS.sentencesPerPage) {
    throw new StoryLimitError('sentencesPerPage');
  }
  return {
    story: updatePage(story, pageId, { sentences: sentences.toSpliced(sentenceIndex, 0, sentence) }),
    location: { pageId, sentenceId: sentence.id },
  };
}

export function appendBlankSentence(story: Story, pageId: string, context: EditContext): LocatedEdit {
  const sentenceCount = getPage(story, pageId).sentences.length;
  return insertSentence(story, pageId, sentenceCount, createSentence(BLANK_SENTENCE, context));
}

export function deleteSentence(story: Story, { pageId, sentenceId }: SentenceLocation): Story {
  const sentences = getPage(story, pageId).sentences.filter(({ id }) => id !== sentenceId);
  return updatePage(story, pageId, { sentences });
}

/** Moves a sentence by one position. From either end of a page it moves to the adjacent page, if there is one. */
export function moveSentence(story: Story, location: SentenceLocation, offset: -1 | 1): LocatedEdit {
  const sentence = getSentence(story, location);
  const { sentences } = getPage(story, location.pageId);
  const targetIndex = sentences.indexOf(sentence) + offset;
  if (targetIndex >= 0 && targetIndex < sentences.length) {
    return insertSentence(deleteSentence(story, location), location.pageId, targetIndex, sentence);
  }
  const adjacentPage = story.pages[getPageIndex(story, location.pageId) + offset];
  if (!adjacentPage) {
    return { story, location };
  }
  const adjacentIndex = offset === 1 ? 0 : adjacentPage.sentences.length;
  return insertSentence(deleteSentence(story, location), adjacentPage.id, adjacentIndex, sentence);
}

/**
 * Replaces one sentence with one per text, and returns the location of the last.
 * Sentences past `sentencesPerPage` continue on new pages.
 */
export function replaceSentence(
  story: Story,
  location: SentenceLocation,
  [firstText = '', ...otherTexts]: string[],
  context: EditContext,
): LocatedEdit {
  const original = getSentence(story, location);
  const first = applyText(original, firstText, story.language);
  const others = otherTexts.map((text) => applyText(createSentence(BLANK_SENTENCE, context), text, story.language));
  const last = others.at(-1) ?? first;

  const { sentences } = getPage(story, location.pageId);
  const allSentences = sentences.toSpliced(sentences.indexOf(original), 1, first, ...others);
  const [keptSentences = [], ...overflowGroups] = chunk(allSentences, STORY_LIMITS.sentencesPerPage);
  const overflowPages = overflowGroups.map((group) => ({ ...createPage([], context), sentences: group }));

  let editedStory = updatePage(story, location.pageId, { sentences: keptSentences });
  if (overflowPages.length > 0) {
    editedStory = insertPages(editedStory, getPageIndex(story, location.pageId) + 1, overflowPages);
  }
  const pageId = overflowPages.find((page) => page.sentences.includes(last))?.id ?? location.pageId;
  return { story: editedStory, location: { pageId, sentenceId: last.id } };
}
