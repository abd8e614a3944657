import { expect, test } from 'vitest';
import { z } from 'zod';
import { writerOutputSchema } from './writer-output-schema.ts';

test('converts to JSON Schema without $ref', () => {
  expect(JSON.stringify(z.toJSONSchema(writerOutputSchema))).not.toContain('$ref');
});

test('requires every field', () => {
  expect(z.toJSONSchema(writerOutputSchema).required).toEqual(['title', 'language', 'pages']);
});

test('gives each object type its own title', () => {
  expect(z.toJSONSchema(writerOutputSchema)).toMatchObject({
    title: 'StoryDraft',
    properties: {
      pages: { items: { title: 'StoryPage', properties: { sentences: { items: { title: 'StorySentence' } } } } },
    },
  });
});
