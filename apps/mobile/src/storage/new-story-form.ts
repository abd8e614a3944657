import { ageBandSchema, createEmptyAnswers } from '@social-story/core/story/answers-schema.ts';
import { z } from 'zod';

/** The guided answers as typed. Limits apply when a step is submitted, so over-long text survives a restart. */
export const newStoryFormSchema = z.object({
  situation: z.string(),
  readerName: z.string(),
  ageBand: ageBandSchema,
  place: z.string(),
  people: z.array(z.string()),
  steps: z.array(z.string()),
  hard: z.string(),
  helps: z.string(),
});
export type NewStoryForm = z.infer<typeof newStoryFormSchema>;

export function createEmptyForm(): NewStoryForm {
  return { situation: '', ...createEmptyAnswers() };
}

/** A cloud draft that was sent and whose outcome the device has not received. */
export const pendingDraftSchema = z.object({ idempotencyKey: z.uuid(), accountId: z.uuid(), form: newStoryFormSchema });
export type PendingDraft = z.infer<typeof pendingDraftSchema>;
