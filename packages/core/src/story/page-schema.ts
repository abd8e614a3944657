import { z } from 'zod';
import { STORY_LIMITS } from './limits.ts';
import { createTextSchema } from './text-schema.ts';

export const sentenceTypeSchema = z.enum(['descriptive', 'perspective', 'directive', 'affirmative']);
export type SentenceType = z.infer<typeof sentenceTypeSchema>;

const sentenceSchema = z.object({
  id: z.uuid(),
  text: createTextSchema(STORY_LIMITS.sentenceLength),
  type: sentenceTypeSchema,
  typeSource: z.enum(['auto', 'user']),
});
export type Sentence = z.infer<typeof sentenceSchema>;

export const tintSchema = z.enum(['sky', 'mint', 'peach', 'butter', 'lilac']);
export type Tint = z.infer<typeof tintSchema>;

const symbolImageSchema = z.object({
  source: z.literal('symbol'),
  /** Fluent Emoji Flat icon names, such as `tooth` or `boy-medium`. */
  symbolIds: z
    .array(z.string().regex(/^[a-z0-9-]{1,100}$/))
    .min(1)
    .max(STORY_LIMITS.symbolsPerPicture),
  tint: tintSchema,
});
export type SymbolImage = z.infer<typeof symbolImageSchema>;

const imageFileSchema = z.object({ id: z.uuid(), width: z.int().positive(), height: z.int().positive() });
export type ImageFile = z.infer<typeof imageFileSchema>;

const pageImageSchema = z.discriminatedUnion('source', [
  symbolImageSchema,
  imageFileSchema.extend({ source: z.literal('photo') }),
  imageFileSchema.extend({
    source: z.literal('generated'),
    prompt: createTextSchema(STORY_LIMITS.picturePromptLength),
  }),
  // `id` is the composited picture; `cutout` is the traced object on transparency, kept for reuse.
  imageFileSchema.extend({ source: z.literal('cutout'), cutout: imageFileSchema }),
]);
export type PageImage = z.infer<typeof pageImageSchema>;

const narrationSchema = z.object({ id: z.uuid(), durationMs: z.int().nonnegative() });
export type Narration = z.infer<typeof narrationSchema>;

const activityPromptSchema = createTextSchema(STORY_LIMITS.activityPromptLength);
const activitySchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['question', 'find']), prompt: activityPromptSchema }),
  z.object({
    type: z.literal('breath'),
    prompt: activityPromptSchema,
    breathCount: z.int().min(1).max(STORY_LIMITS.breathCount),
  }),
]);
export type Activity = z.infer<typeof activitySchema>;

export const pageSchema = z.object({
  id: z.uuid(),
  sentences: z.array(sentenceSchema).max(STORY_LIMITS.sentencesPerPage),
  image: pageImageSchema.nullable(),
  narration: narrationSchema.nullable(),
  /** Shown after the story's last page, on a screen of its own. */
  activity: activitySchema.nullable(),
  updatedAt: z.iso.datetime(),
  /** Set on the losing side of a sync conflict: the id of the page that won. */
  conflictOfPageId: z.uuid().nullable(),
});
export type Page = z.infer<typeof pageSchema>;
