import { z } from 'zod';
import { accountSchema } from './account.ts';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MINUTES = 10;

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z.string().trim().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/),
});
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

/** `deviceSecret` is random text from a secure source, such as two UUIDs. */
export const deviceSignInSchema = z.object({ deviceSecret: z.string().min(32).max(256) });

export const sessionSchema = z.object({ token: z.string(), account: accountSchema });
export type Session = z.infer<typeof sessionSchema>;
