import { z } from 'zod';
import { STORY_LIMITS } from '../story/limits.ts';
import { createTextSchema } from '../story/text-schema.ts';

const STORY_TEXT_LENGTH = STORY_LIMITS.pageCount * STORY_LIMITS.sentencesPerPage * (STORY_LIMITS.sentenceLength + 2);
const IMAGE_BASE64_LENGTH = Math.ceil(STORY_LIMITS.imageBytes / 3) * 4;

const reportReasonSchema = z.enum(['unsafe', 'inaccurate', 'spam', 'other']);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const templateReportSchema = z.object({ reason: reportReasonSchema });

/** The server keeps no generated content, so a report carries what the user confirmed. */
export const generationReportSchema = z.strictObject({
  kind: z.enum(['draft', 'picture']),
  reason: reportReasonSchema,
  /** The text of the draft or the prompt of the picture, with the reader's name masked. */
  text: createTextSchema(STORY_TEXT_LENGTH).trim().min(1),
  imageBase64: z.base64().max(IMAGE_BASE64_LENGTH).optional(),
});
export type GenerationReport = z.infer<typeof generationReportSchema>;
