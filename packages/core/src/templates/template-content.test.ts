import { randomUUID } from 'node:crypto';
import { createTestPage, createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { describe, expect, test } from 'vitest';
import { publicationSchema } from '../api/templates.ts';
import {
  buildTemplateContent,
  joinTemplateText,
  setTemplateText,
  type TemplateTextLocation,
} from './template-content.ts';

const FIRST_SENTENCE: TemplateTextLocation = { kind: 'sentence', pageIndex: 0, sentenceIndex: 0 };

describe('buildTemplateContent', () => {
  test('keeps only text, with the name masked in every field', () => {
    const page = createTestPage(['My name is Sam.'], {
      image: { source: 'photo', id: randomUUID(), width: 4, height: 3 },
      narration: { id: randomUUID(), durationMs: 900 },
      activity: { type: 'question', prompt: 'Where is Sam?' },
    });
    const story = createTestStory({ title: "Sam's haircut", situation: 'SAM at the barber', pages: [page] });

    expect(buildTemplateContent(story, 'Sam')).toEqual({
      title: "[name]'s haircut",
      situation: '[name] at the barber',
      language: 'en',
      pages: [{ sentences: [{ text: 'My name is [name].', type: 'descriptive' }] }],
    });
  });

  test('drops blank sentences and pages', () => {
    const story = createTestStory({ pages: [createTestPage([' ']), createTestPage(['', 'I wait.'])] });

    expect(buildTemplateContent(story, '').pages).toMatchObject([{ sentences: [{ text: 'I wait.' }] }]);
  });

  test('drops a conflict copy', () => {
    const page = createTestPage(['I wait.']);
    const story = createTestStory({ pages: [page, createTestPage(['I sit.'], { conflictOfPageId: page.id })] });

    expect(buildTemplateContent(story, '').pages).toMatchObject([{ sentences: [{ text: 'I wait.' }] }]);
  });

  test('is a valid publication when masking lengthens a sentence at its limit', () => {
    const story = createTestStory({ pages: [createTestPage(['Sam, '.repeat(48)])] });

    const publication = { storyId: story.id, ...buildTemplateContent(story, 'Sam') };

    expect(publicationSchema.safeParse(publication).success).toBe(true);
  });
});

describe('setTemplateText', () => {
  const pages = [createTestPage(['I wait.']), createTestPage(['I go home.'])];
  const content = buildTemplateContent(createTestStory({ title: 'Title', situation: 'Situation', pages }), 'Sam');

  test.each<[TemplateTextLocation, string]>([
    [{ kind: 'title' }, 'Hi [name]\n\nSituation\n\nI wait.\n\nI go home.'],
    [{ kind: 'situation' }, 'Title\n\nHi [name]\n\nI wait.\n\nI go home.'],
    [FIRST_SENTENCE, 'Title\n\nSituation\n\nHi [name]\n\nI go home.'],
  ])('masks a name that is typed at %o', (location, expectedText) => {
    expect(joinTemplateText(setTemplateText(content, location, 'Hi\nsam', 'Sam'))).toBe(expectedText);
  });

  test('removes a cleared sentence', () => {
    const editedContent = setTemplateText(content, FIRST_SENTENCE, '', 'Sam');

    expect(editedContent.pages).toMatchObject([{ sentences: [{ text: 'I go home.' }] }]);
  });

  test('reclassifies an edited sentence', () => {
    const editedContent = setTemplateText(content, FIRST_SENTENCE, 'I will try to wait.', 'Sam');

    expect(editedContent.pages[0]?.sentences[0]?.type).toBe('directive');
  });
});
