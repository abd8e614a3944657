import { z } from 'zod';

const textViolationReasonSchema = z.enum(['contact_details', 'link', 'offensive_language', 'harmful_advice']);
export type TextViolationReason = z.infer<typeof textViolationReasonSchema>;

/** Why the text check rejected a template, and the sentence that caused it. */
export const textViolationSchema = z.object({ reason: textViolationReasonSchema, sentence: z.string() });
export type TextViolation = z.infer<typeof textViolationSchema>;
