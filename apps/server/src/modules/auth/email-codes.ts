import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES, type CodeVerification } from '@social-story/core/api/auth.ts';
import { addMinutes } from 'date-fns/addMinutes';
import type { AppContext } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { createKeyedHash } from '../../security/hashes.ts';
import type { MailMessage } from './mailer.ts';
import { consumeCodeAttempt, deleteMatchingCode, upsertEmailCode } from './queries.ts';

const ACTION_TEXTS = {
  'sign-in': 'sign in to Social Story Creator',
  'delete-account': 'delete your Social Story Creator account',
};

/** A code is valid only for the purpose that its email named. */
type CodePurpose = keyof typeof ACTION_TEXTS;

function buildCodeMessage(purpose: CodePurpose, email: string, code: string): MailMessage {
  return {
    to: email,
    subject: `${code} is your code to ${ACTION_TEXTS[purpose]}`,
    text: [
      `Enter this code to ${ACTION_TEXTS[purpose]}:`,
      code,
      `It works once, for ${SIGN_IN_CODE_TTL_MINUTES} minutes. If you did not ask for it, you can ignore this email.`,
    ].join('\n\n'),
  };
}

/** Replaces any earlier code. Does the same for known and unknown addresses. */
export async function sendEmailCode(
  context: AppContext,
  purpose: CodePurpose,
  email: string,
  ipAddress: string,
): Promise<void> {
  const { db, clock, secretKey, rateLimiter, mailer } = context;
  await rateLimiter.consumePoint('codeRequestsPerIp', ipAddress);
  await rateLimiter.consumePoint('codeRequestsPerEmail', email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await upsertEmailCode(db, {
    recipientHash: createKeyedHash(secretKey, purpose, email),
    codeHash: createKeyedHash(secretKey, purpose, [email, code]),
    attemptCount: 0,
    expiresAt: addMinutes(clock.now(), SIGN_IN_CODE_TTL_MINUTES),
  });
  try {
    await mailer.sendMail(buildCodeMessage(purpose, email, code));
  } catch (error) {
    // Retrying during an outage must not lock the address out afterwards.
    await rateLimiter.refundPoint('codeRequestsPerEmail', email);
    throw new ApiError('mail_unavailable', 'the mail server did not accept the message; retry later', { cause: error });
  }
}

export async function consumeEmailCode(
  context: AppContext,
  purpose: CodePurpose,
  { email, code }: CodeVerification,
): Promise<void> {
  const { db, clock, secretKey, rateLimiter } = context;
  await rateLimiter.consumePoint('wrongCodesPerEmail', email);

  const recipientHash = createKeyedHash(secretKey, purpose, email);
  const isValid =
    (await consumeCodeAttempt(db, recipientHash, clock.now())) &&
    (await deleteMatchingCode(db, recipientHash, createKeyedHash(secretKey, purpose, [email, code])));
  if (!isValid) {
    throw new ApiError('invalid_code', 'code is wrong, expired or already used');
  }
  await rateLimiter.refundPoint('wrongCodesPerEmail', email);
}
