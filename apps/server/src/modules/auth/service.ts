import { randomBytes } from 'node:crypto';
import type { Account } from '@social-story/core/api/account.ts';
import type { CodeVerification, Session } from '@social-story/core/api/auth.ts';
import { addDays } from 'date-fns/addDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import type { AppContext } from '../../context.ts';
import { isUniqueViolation } from '../../db/database-errors.ts';
import { ApiError } from '../../http/api-error.ts';
import { hashSecret } from '../../security/hashes.ts';
import { findAccountId, updateAccountRow, upsertAccount, type Credential } from '../accounts/queries.ts';
import { getAccount } from '../accounts/service.ts';
import type { ActiveSession } from '../accounts/summary-queries.ts';
import { consumeEmailCode } from './email-codes.ts';
import { deleteSession, insertSession, updateSessionExpiry } from './queries.ts';

const TOKEN_BYTES = 32;
const SESSION_IDLE_TIMEOUT_DAYS = 180;
const SESSION_RENEWAL_INTERVAL_HOURS = 24;

async function openSession(context: AppContext, credential: Credential, ipAddress: string): Promise<Session> {
  const { db, clock, rateLimiter } = context;
  let accountId = await findAccountId(db, credential);
  if (accountId === undefined) {
    await rateLimiter.consumePoint('newAccountsPerIp', ipAddress);
    accountId = await upsertAccount(db, credential);
  }
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  const expiresAt = addDays(clock.now(), SESSION_IDLE_TIMEOUT_DAYS);
  await insertSession(db, { tokenHash: hashSecret(token), accountId, expiresAt });
  return { token, account: await getAccount(context, db, accountId) };
}

export async function signInWithCode(
  context: AppContext,
  verification: CodeVerification,
  ipAddress: string,
): Promise<Session> {
  await consumeEmailCode(context, 'sign-in', verification);
  return openSession(context, { email: verification.email }, ipAddress);
}

export function signInWithDeviceSecret(context: AppContext, deviceSecret: string, ipAddress: string): Promise<Session> {
  return openSession(context, { deviceSecretHash: hashSecret(deviceSecret) }, ipAddress);
}

export async function renewSession({ db, clock }: AppContext, session: ActiveSession): Promise<void> {
  const expiresAt = addDays(clock.now(), SESSION_IDLE_TIMEOUT_DAYS);
  if (differenceInHours(expiresAt, session.expiresAt) >= SESSION_RENEWAL_INTERVAL_HOURS) {
    await updateSessionExpiry(db, session.tokenHash, expiresAt);
  }
}

export async function closeSession(context: AppContext, session: ActiveSession): Promise<void> {
  await deleteSession(context.db, session.tokenHash);
}

export async function addEmailAddress(
  context: AppContext,
  { account }: ActiveSession,
  verification: CodeVerification,
): Promise<Account> {
  if (account.email !== null) {
    throw new ApiError('forbidden', 'the account already has an email address');
  }
  // The code is checked first, so only the address's owner learns that it has an account.
  await consumeEmailCode(context, 'sign-in', verification);
  try {
    await updateAccountRow(context.db, account.id, { email: verification.email });
  } catch (error) {
    throw isUniqueViolation(error) ? new ApiError('email_in_use', 'email belongs to another account') : error;
  }
  return getAccount(context, context.db, account.id);
}
