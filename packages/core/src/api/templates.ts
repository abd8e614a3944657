import { z } from 'zod';
import { STORY_LIMITS } from '../story/limits.ts';
import { sentenceTypeSchema } from '../story/page-schema.ts';
import { createMaskedTextSchema } from '../story/reader-name-schema.ts';
import { languageSchema } from '../story/story-schema.ts';
import { createTextSchema } from '../story/text-schema.ts';
import { idSchema } from './id-schema.ts';
import { API_LIMITS } from './limits.ts';
import { textViolationSchema } from './text-violation.ts';

const templateSentenceSchema = z.strictObject({
  text: createMaskedTextSchema(STORY_LIMITS.sentenceLength).trim().min(1),
  type: sentenceTypeSchema,
});

const templatePageSchema = z.strictObject({
  sentences: z.array(templateSentenceSchema).min(1).max(STORY_LIMITS.sentencesPerPage),
});

/** Everything that a template makes public. */
const templateContentSchema = z.object({
  title: createMaskedTextSchema(STORY_LIMITS.titleLength).trim().min(1),
  situation: createMaskedTextSchema(STORY_LIMITS.situationLength).trim(),
  language: languageSchema.default('en'),
  pages: z.array(templatePageSchema).min(1).max(STORY_LIMITS.pageCount),
});
export type TemplateContent = z.infer<typeof templateContentSchema>;

/** The body of `POST /templates`. `storyId` stays private: it identifies the template to replace. */
export const publicationSchema = z.strictObject({ storyId: idSchema, ...templateContentSchema.shape });
export type Publication = z.infer<typeof publicationSchema>;

const templateSummarySchema = z.object({
  id: z.uuid(),
  title: z.string(),
  situation: z.string(),
  /** The first sentence. */
  excerpt: z.string(),
  pageCount: z.int(),
  publishedAt: z.iso.datetime(),
  isOwn: z.boolean(),
});
export type TemplateSummary = z.infer<typeof templateSummarySchema>;

export const templateSchema = templateSummarySchema.extend(templateContentSchema.shape);
export type Template = z.infer<typeof templateSchema>;

export const templateListQuerySchema = z.object({
  query: createTextSchema(API_LIMITS.templateQueryLength).optional(),
  /** The `nextCursor` of the previous page. */
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
});
export type TemplateListQuery = z.infer<typeof templateListQuerySchema>;

export const templateListSchema = z.object({
  templates: z.array(templateSummarySchema),
  nextCursor: z.string().nullable(),
});
export type TemplateList = z.infer<typeof templateListSchema>;

export const ownTemplateSchema = templateSummarySchema.extend({
  storyId: z.uuid(),
  /** `rejected` by the text check, `hidden` by reports until a moderator decides, `removed` by a moderator. */
  state: z.enum(['published', 'rejected', 'withdrawn', 'hidden', 'removed']),
  violations: z.array(textViolationSchema),
});
export type OwnTemplate = z.infer<typeof ownTemplateSchema>;

export const ownTemplateListSchema = z.object({ templates: z.array(ownTemplateSchema) });

export const authorBlockRequestSchema = z.object({ templateId: idSchema });

const authorBlockSchema = z.object({
  /** Identifies the block. It differs for each account that blocks the same author. */
  id: z.uuid(),
  /** The title of the template that led to the block; null once it is no longer public. */
  templateTitle: z.string().nullable(),
  createdAt: z.iso.datetime(),
});
export type AuthorBlock = z.infer<typeof authorBlockSchema>;

export const authorBlockListSchema = z.object({ blocks: z.array(authorBlockSchema) });
