import { z } from 'zod';
import { STORY_LIMITS } from './limits.ts';
import { createTextSchema } from './text-schema.ts';

export const ageBandSchema = z.enum(['3-5', '6-8', '9-12', '13+']);
export type AgeBand = z.infer<typeof ageBandSchema>;

/** The answers that only the story's owner sees. An unanswered question is empty. */
export const privateAnswersSchema = z.object({
  place: createTextSchema(STORY_LIMITS.placeLength),
  people: z.array(createTextSchema(STORY_LIMITS.personLength)).max(STORY_LIMITS.personCount),
  steps: z.array(createTextSchema(STORY_LIMITS.stepLength)).max(STORY_LIMITS.stepCount),
  hard: createTextSchema(STORY_LIMITS.longAnswerLength),
  helps: createTextSchema(STORY_LIMITS.longAnswerLength),
});
export type PrivateAnswers = z.infer<typeof privateAnswersSchema>;

export const storyAnswersSchema = privateAnswersSchema.extend({
  readerName: createTextSchema(STORY_LIMITS.readerNameLength),
  ageBand: ageBandSchema,
});
export type StoryAnswers = z.infer<typeof storyAnswersSchema>;

export function createEmptyAnswers(): StoryAnswers {
  return { place: '', people: [], steps: [], hard: '', helps: '', readerName: '', ageBand: '6-8' };
}
