import { z } from 'zod';
import { STORY_LIMITS } from '../story/limits.ts';
import { sceneStyleSchema } from '../story/story-schema.ts';
import { createTextSchema } from '../story/text-schema.ts';
import { API_LIMITS } from './limits.ts';

/** The value of the `Idempotency-Key` header, such as a UUID. It is also a path segment, so it cannot be `..`. */
export const idempotencyKeySchema = z
  .string()
  .max(API_LIMITS.idempotencyKeyLength)
  .regex(/^[ -~]+$/, 'expected printable ASCII characters')
  .regex(/[^.]/, 'expected a character other than "."');

export const pictureRequestSchema = z.object({
  prompt: createTextSchema(STORY_LIMITS.picturePromptLength).trim().min(1),
  style: sceneStyleSchema,
});
export type PictureRequest = z.infer<typeof pictureRequestSchema>;

/** The width and height of a generated picture, in pixels. */
export const PICTURE_SIZE = 1024;

/** `imageUrl` is a signed URL of a JPEG, relative to the API's address. */
export const pictureResponseSchema = z.object({ imageUrl: z.string() });
export type PictureResponse = z.infer<typeof pictureResponseSchema>;

/** On `succeeded`, repeat the request with the same key to receive the result. */
export const cancellationSchema = z.object({ state: z.enum(['cancelled', 'succeeded']) });
export type Cancellation = z.infer<typeof cancellationSchema>;
