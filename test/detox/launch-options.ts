import { z } from 'zod';

const itemsSchema = z.array(z.tuple([z.string(), z.string()]));

/** What a test passes to `app-entry.ts`, as URI-encoded JSON in one launch argument. */
export const launchOptionsSchema = z.object({
  apiUrl: z.url(),
  isOnline: z.boolean(),
  keyValueItems: itemsSchema,
  secureItems: itemsSchema,
});
export type LaunchOptions = z.infer<typeof launchOptionsSchema>;

/** The files that `app-entry.ts` writes to the app's documents directory, for the tests to read. */
export const REQUEST_LOG_FILE_NAME = 'requests.txt';
export const SHARED_FILE_NAME = 'shared-file';
