import { z } from 'zod';

export const accountSchema = z.object({
  id: z.uuid(),
  email: z.string().nullable(),
  signInMethod: z.enum(['email', 'device']),
  /** False again once the server's AI provider differs from the one that the consent named. */
  cloudConsent: z.boolean(),
  consentAt: z.iso.datetime().nullable(),
  /** Null when the server has no AI provider. */
  aiProviderName: z.string().nullable(),
  syncEnabled: z.boolean(),
  plan: z.enum(['free', 'plus']),
  storyCredits: z.int(),
  pictureCredits: z.int(),
  allowanceResetAt: z.iso.datetime().nullable(),
  /** The ids of the entries of `GET /blocked-authors`, not account ids. */
  blockedAuthors: z.array(z.string()),
  contentRulesAccepted: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

export const accountUpdateSchema = z.strictObject({
  cloudConsent: z.boolean().optional(),
  syncEnabled: z.boolean().optional(),
  contentRulesAccepted: z.literal(true).optional(),
});
export type AccountUpdate = z.infer<typeof accountUpdateSchema>;
