import { z } from 'zod';

// PostgreSQL rejects NUL and lone surrogates in text and jsonb.
const UNSTORABLE_CHARACTERS = /[\0\p{Surrogate}]/gu;

export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

/** The schema of any user text that is stored or sent. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine((text) => text.search(UNSTORABLE_CHARACTERS) === -1, 'text contains NUL or a lone surrogate');
}

/** The stored form of a typed field. */
export function normalizeText(text: string): string {
  return removeUnstorableCharacters(text).trim();
}
