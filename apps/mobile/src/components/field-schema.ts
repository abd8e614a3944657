import { normalizeText } from '@social-story/core/story/text-schema.ts';
import { z } from 'zod';

/** Validates a typed field, with a message for the user. Fields set no `maxLength`, which would cut text off. */
export function createFieldSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .max(maxLength, { error: ({ input }) => `Use up to ${maxLength} characters. This has ${String(input).length}.` });
}
