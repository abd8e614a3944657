import { randomUUID } from 'node:crypto';
import { testEditContext } from '@social-story/test/fakes/create-test-story.ts';
import { expect, test } from 'vitest';
import type { TemplateContent } from '../api/templates.ts';
import { storySchema } from '../story/story-schema.ts';
import { createStoryFromTemplate, hasReaderNamePlaceholder } from './create-story-from-template.ts';

function createTemplate({ title = 'Haircut', situation = '', text = 'I wait.' }): TemplateContent & { id: string } {
  return {
    id: randomUUID(),
    title,
    situation,
    language: 'en',
    pages: [{ sentences: [{ text, type: 'descriptive' }] }],
  };
}

test('replaces the placeholder in every field', () => {
  const template = createTemplate({ title: "[name]'s haircut", situation: '[name] waits', text: 'I am [name].' });

  expect(createStoryFromTemplate(template, 'Maya', testEditContext)).toMatchObject({
    title: "Maya's haircut",
    situation: 'Maya waits',
    pages: [{ sentences: [{ text: 'I am Maya.' }] }],
    answers: { readerName: 'Maya' },
    templateId: template.id,
  });
});

test('creates a valid story when the name makes every text too long', () => {
  const text = '[name] waits '.repeat(8);
  const template = createTemplate({ title: text, situation: text, text });

  const story = createStoryFromTemplate(template, 'A'.repeat(40), testEditContext);

  expect(storySchema.safeParse(story).success).toBe(true);
});

test.each([
  [{ title: '[name]' }, true],
  [{ situation: '[name]' }, true],
  [{ text: '[Name] waits.' }, true],
  [{ text: 'I say my name.' }, false],
])('hasReaderNamePlaceholder of %o is %s', (fields, expected) => {
  expect(hasReaderNamePlaceholder(createTemplate(fields))).toBe(expected);
});
