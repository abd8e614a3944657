import { z } from 'zod';
import { sentenceTypeSchema } from '../story/page-schema.ts';
import { DRAFT_LIMITS } from './draft-schema.ts';

const sentenceSchema = z.object({ text: z.string(), type: sentenceTypeSchema }).meta({ title: 'StorySentence' });

const pageSchema = z
  .object({ sentences: z.array(sentenceSchema).min(1).max(DRAFT_LIMITS.sentencesPerPage) })
  .meta({ title: 'StoryPage' });

/**
 * The structure that a model is asked to produce; `validateDraft` checks the result. The on-device model rejects
 * `$ref` and names each object type by its `title`.
 */
export const writerOutputSchema = z
  .object({
    title: z.string(),
    language: z.string(),
    pages: z.array(pageSchema).min(DRAFT_LIMITS.minPageCount).max(DRAFT_LIMITS.maxPageCount),
  })
  .meta({ title: 'StoryDraft' });
