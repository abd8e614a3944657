import { createEmptyAnswers } from './answers-schema.ts';
import type { Page, Sentence } from './page-schema.ts';
import { STORY_SCHEMA_VERSION, type Story } from './story-schema.ts';

/** The impure inputs of an edit. The app's `Services` satisfies it. */
export interface EditContext {
  clock: { now: () => Date };
  createUuid: () => string;
}

export type SentenceContent = Pick<Sentence, 'text' | 'type'>;

export const BLANK_SENTENCE: SentenceContent = { text: '', type: 'descriptive' };

export function createSentence({ text, type }: SentenceContent, context: EditContext): Sentence {
  return { id: context.createUuid(), text, type, typeSource: 'auto' };
}

export function createPage(sentences: SentenceContent[], context: EditContext): Page {
  return {
    id: context.createUuid(),
    sentences: sentences.map((sentence) => createSentence(sentence, context)),
    image: null,
    narration: null,
    activity: null,
    updatedAt: context.clock.now().toISOString(),
    conflictOfPageId: null,
  };
}

export function createStory(fields: Pick<Story, 'title' | 'pages'> & Partial<Story>, context: EditContext): Story {
  const createdAt = context.clock.now().toISOString();
  return {
    schemaVersion: STORY_SCHEMA_VERSION,
    id: context.createUuid(),
    ownerId: null,
    situation: '',
    language: 'en',
    answers: createEmptyAnswers(),
    writer: 'hand',
    status: 'draft',
    coverPageId: null,
    sceneStyle: 'watercolor',
    sceneElements: [],
    templateId: null,
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
}
