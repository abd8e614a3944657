import type { Account, AccountUpdate } from '@social-story/core/api/account.ts';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import type { AccountRow } from '../../db/tables/accounts.ts';
import { ApiError } from '../../http/api-error.ts';
import { lockAccount, updateAccountRow } from './queries.ts';
import { findAccountSummary, type AccountSummary } from './summary-queries.ts';

export function toAccount(summary: AccountSummary, aiProviderName: string | undefined): Account {
  const { account, allowance } = summary;
  const cloudConsent = account.consentProviderName === aiProviderName;
  return {
    id: account.id,
    email: account.email,
    signInMethod: account.deviceSecretHash === null ? 'email' : 'device',
    cloudConsent,
    consentAt: cloudConsent && account.consentAt ? account.consentAt.toISOString() : null,
    aiProviderName: aiProviderName ?? null,
    syncEnabled: account.syncEnabled,
    plan: allowance ? 'plus' : 'free',
    storyCredits: account.storyCredits + (allowance?.storyCredits ?? 0),
    pictureCredits: account.pictureCredits + (allowance?.pictureCredits ?? 0),
    allowanceResetAt: allowance ? new Date(allowance.resetAt).toISOString() : null,
    blockedAuthors: summary.authorBlockIds,
    contentRulesAccepted: account.contentRulesAccepted,
  };
}

export async function getAccount(context: AppContext, db: Database, accountId: string): Promise<Account> {
  const summary = await findAccountSummary(db, accountId, context.clock.now());
  if (!summary) {
    throw new ApiError('unauthorized', `accountId ${accountId} was deleted`);
  }
  return toAccount(summary, context.aiProviderName);
}

/** Locks the signed-in account and returns its state under the lock. */
export async function lockOwnAccount(context: AppContext, transaction: Database, accountId: string): Promise<Account> {
  await lockAccount(transaction, accountId);
  return getAccount(context, transaction, accountId);
}

function getConsentChanges({ aiProviderName, clock }: AppContext, cloudConsent?: boolean): Partial<AccountRow> {
  if (cloudConsent === undefined) {
    return {};
  }
  if (!cloudConsent) {
    return { consentProviderName: null, consentAt: null };
  }
  if (aiProviderName === undefined) {
    throw new ApiError('feature_not_configured', 'the server has no AI provider');
  }
  return { consentProviderName: aiProviderName, consentAt: clock.now() };
}

export async function updateAccount(context: AppContext, accountId: string, update: AccountUpdate): Promise<Account> {
  const { cloudConsent, ...settings } = update;
  const changes = { ...settings, ...getConsentChanges(context, cloudConsent) };
  if (Object.keys(changes).length > 0) {
    await updateAccountRow(context.db, accountId, changes);
  }
  return getAccount(context, context.db, accountId);
}
