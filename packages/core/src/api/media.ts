import { z } from 'zod';
import { mediaFileNameSchema } from '../story/media-files.ts';
import { API_LIMITS } from './limits.ts';

/** The body of `POST /stories/:id/upload-urls` and `POST /stories/:id/download-urls`. */
export const mediaUrlsRequestSchema = z.object({
  fileNames: z.array(mediaFileNameSchema).max(API_LIMITS.mediaUrlsPerRequest),
});

/** `url` is signed, and relative to the API's address. */
const mediaUrlSchema = z.object({ fileName: z.string(), url: z.string() });
export type MediaUrl = z.infer<typeof mediaUrlSchema>;

/** Upload URLs are given only for the files that the server lacks, download URLs only for those that it has. */
export const mediaUrlsResponseSchema = z.object({ files: z.array(mediaUrlSchema) });
