import { normalizeText } from '@social-story/core/story/text-schema.ts';
import { z } from 'zod';

/** Validates a one-paragraph field, with a message for the user. An input's `maxLength` would cut text off. */
export function createFieldSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => normalizeText(text.replace(/[\r\n]/g, ' ')))
    .max(maxLength, { error: ({ input }) => `Use up to ${maxLength} characters. This has ${String(input).length}.` });
}
