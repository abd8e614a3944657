import { z } from 'zod';
import { ageBandSchema, privateAnswersSchema } from '../story/answers-schema.ts';
import { STORY_LIMITS } from '../story/limits.ts';
import { sentenceTypeSchema } from '../story/page-schema.ts';
import { languageSchema } from '../story/story-schema.ts';
import { createTextSchema } from '../story/text-schema.ts';

// `readerName` is not a field, so it cannot reach a writer.
const draftAnswersSchema = privateAnswersSchema.partial().extend({
  situation: createTextSchema(STORY_LIMITS.situationLength).trim().min(STORY_LIMITS.situationMinLength),
});
export type DraftAnswers = z.infer<typeof draftAnswersSchema>;

/** The input of every writer, and the body of `POST /draft`. */
export const draftRequestSchema = z.object({ answers: draftAnswersSchema, ageBand: ageBandSchema });
export type DraftRequest = z.infer<typeof draftRequestSchema>;

/** The output of every writer, and the response of `POST /draft`. */
export const draftSchema = z.object({
  title: createTextSchema(STORY_LIMITS.titleLength).optional(),
  language: languageSchema.optional(),
  pages: z.array(
    z.object({
      sentences: z.array(z.object({ text: createTextSchema(STORY_LIMITS.sentenceLength), type: sentenceTypeSchema })),
    }),
  ),
});
export type Draft = z.infer<typeof draftSchema>;
