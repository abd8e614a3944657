import { expect, test } from 'vitest';
import { createMaskedTextSchema } from './reader-name-schema.ts';
import { maskReaderName } from './reader-name.ts';

test('accepts a text that masking lengthened past maxLength', () => {
  expect(createMaskedTextSchema(5).parse(maskReaderName('J J J', 'J'))).toBe('[name] [name] [name]');
});

test.each([
  ['a text that exceeded maxLength before masking', '[name] runs'],
  ['NUL', 'a\0'],
])('rejects %s', (_, text) => {
  expect(createMaskedTextSchema(5).safeParse(text).success).toBe(false);
});
