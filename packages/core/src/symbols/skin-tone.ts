import { z } from 'zod';

export const skinToneSchema = z.enum(['default', 'light', 'medium-light', 'medium', 'medium-dark', 'dark']);
export type SkinTone = z.infer<typeof skinToneSchema>;
