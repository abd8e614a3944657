import { z } from 'zod';
import { ageBandSchema } from '../story/answers-schema.ts';
import { STORY_LIMITS } from '../story/limits.ts';
import { sentenceTypeSchema } from '../story/page-schema.ts';
import { createMaskedTextSchema } from '../story/reader-name-schema.ts';
import { languageSchema } from '../story/story-schema.ts';

export const DRAFT_LIMITS = { minPageCount: 6, maxPageCount: 12, sentencesPerPage: 3 } as const;

// `readerName` is not a field, so it cannot reach a writer.
const draftAnswersSchema = z.object({
  situation: createMaskedTextSchema(STORY_LIMITS.situationLength).trim().min(STORY_LIMITS.situationMinLength),
  place: createMaskedTextSchema(STORY_LIMITS.placeLength).optional(),
  people: z.array(createMaskedTextSchema(STORY_LIMITS.personLength)).max(STORY_LIMITS.personCount).optional(),
  steps: z.array(createMaskedTextSchema(STORY_LIMITS.stepLength)).max(STORY_LIMITS.stepCount).optional(),
  hard: createMaskedTextSchema(STORY_LIMITS.longAnswerLength).optional(),
  helps: createMaskedTextSchema(STORY_LIMITS.longAnswerLength).optional(),
});
export type DraftAnswers = z.infer<typeof draftAnswersSchema>;

/** The input of every writer, and the body of `POST /draft`. */
export const draftRequestSchema = z.object({ answers: draftAnswersSchema, ageBand: ageBandSchema });
export type DraftRequest = z.infer<typeof draftRequestSchema>;

/** The output of every writer, and the response of `POST /draft`. Unmasking can lengthen a text past its limit. */
export const draftSchema = z.object({
  title: createMaskedTextSchema(STORY_LIMITS.titleLength).optional(),
  language: languageSchema.optional(),
  pages: z.array(
    z.object({
      sentences: z.array(
        z.object({ text: createMaskedTextSchema(STORY_LIMITS.sentenceLength), type: sentenceTypeSchema }),
      ),
    }),
  ),
});
export type Draft = z.infer<typeof draftSchema>;
