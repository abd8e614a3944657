import { writerSchema } from '@social-story/core/story/story-schema.ts';
import { skinToneSchema } from '@social-story/core/symbols/skin-tone.ts';
import { z } from 'zod';

/** Every field has a default, so a record written before the field existed still loads. */
export const settingsSchema = z.object({
  hasCompletedOnboarding: z.boolean().default(false),
  /** Null asks each time. */
  defaultWriter: writerSchema.nullable().default(null),
  librarySortOrder: z.enum(['edited', 'read', 'title']).default('edited'),
  skinTone: skinToneSchema.default('default'),
});
export type Settings = z.infer<typeof settingsSchema>;
