import { z } from 'zod';
import { storyAnswersSchema } from './answers-schema.ts';
import { STORY_LIMITS } from './limits.ts';
import { pageSchema } from './page-schema.ts';
import { createTextSchema } from './text-schema.ts';

export const STORY_SCHEMA_VERSION = 1;

export const writerSchema = z.enum(['cloud', 'device', 'outline', 'hand']);
export type Writer = z.infer<typeof writerSchema>;

export const sceneStyleSchema = z.enum(['watercolor', 'flat', 'line-art']);
export type SceneStyle = z.infer<typeof sceneStyleSchema>;

/** An ISO 639 code with no region. */
export const languageSchema = z.string().regex(/^[a-z]{2,3}$/);

const sceneElementSchema = z.object({
  id: z.uuid(),
  kind: z.enum(['character', 'setting', 'object']),
  name: createTextSchema(STORY_LIMITS.sceneNameLength),
  description: createTextSchema(STORY_LIMITS.sceneDescriptionLength),
});
export type SceneElement = z.infer<typeof sceneElementSchema>;

function hasUniqueIds(items: { id: string }[]): boolean {
  return new Set(items.map((item) => item.id)).size === items.length;
}

export const storySchema = z.object({
  schemaVersion: z.literal(STORY_SCHEMA_VERSION),
  /** In lower case, as the server reports it. */
  id: z.uuid().toLowerCase(),
  /** Null until an account first syncs the story. */
  ownerId: z.uuid().nullable(),
  title: createTextSchema(STORY_LIMITS.titleLength),
  situation: createTextSchema(STORY_LIMITS.situationLength),
  language: languageSchema.default('en'),
  answers: storyAnswersSchema,
  writer: writerSchema,
  status: z.enum(['draft', 'ready', 'archived']),
  coverPageId: z.uuid().nullable(),
  sceneStyle: sceneStyleSchema,
  sceneElements: z.array(sceneElementSchema).refine(hasUniqueIds, 'scene element ids are not unique'),
  /** The Discover template or starter story that this story was copied from. */
  templateId: z.uuid().nullable(),
  pages: z.array(pageSchema).refine(hasUniqueIds, 'page ids are not unique'),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type Story = z.infer<typeof storySchema>;
