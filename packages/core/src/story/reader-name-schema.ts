import type { z } from 'zod';
import { READER_NAME_PLACEHOLDER } from './reader-name.ts';
import { createTextSchema } from './text-schema.ts';

/** Accepts any text that had at most `maxLength` code units before masking: a placeholder counts as one. */
export function createMaskedTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength * READER_NAME_PLACEHOLDER.length).refine(
    (text) => text.replaceAll(READER_NAME_PLACEHOLDER, '_').length <= maxLength,
    `text is longer than ${maxLength} characters`,
  );
}
