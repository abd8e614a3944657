import { z } from 'zod';

export const readingSchema = z.object({
  id: z.uuid(),
  storyId: z.uuid(),
  finishedAt: z.iso.datetime(),
  pagesViewed: z.int().nonnegative(),
  activitiesDone: z.int().nonnegative(),
});
export type Reading = z.infer<typeof readingSchema>;
