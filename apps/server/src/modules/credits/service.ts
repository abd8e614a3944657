import type { Account } from '@social-story/core/api/account.ts';
import type { Database } from '../../db/database.ts';
import type { CreditType } from '../../db/tables/generations.ts';
import { ApiError } from '../../http/api-error.ts';
import { countReservedCredits, decrementInitialCredits, decrementMonthlyCredits } from './queries.ts';

/** `account` must have been read under the account's lock in `transaction`. */
export async function requireAvailableCredit(
  transaction: Database,
  account: Account,
  creditType: CreditType,
  now: Date,
): Promise<void> {
  const reservedCount = await countReservedCredits(transaction, account.id, creditType, now);
  if (account[creditType] <= reservedCount) {
    throw new ApiError('no_credits', `${creditType} is ${account[creditType]}, of which ${reservedCount} are reserved`);
  }
}

/**
 * `transaction` must hold the account's lock. Monthly credits are used first, because they expire.
 * If the reserved credit expired during the generation and no other remains, nothing is charged.
 */
export async function chargeCredit(
  transaction: Database,
  accountId: string,
  creditType: CreditType,
  now: Date,
): Promise<void> {
  const isCharged = await decrementMonthlyCredits(transaction, accountId, creditType, now);
  if (!isCharged) {
    await decrementInitialCredits(transaction, accountId, creditType);
  }
}
