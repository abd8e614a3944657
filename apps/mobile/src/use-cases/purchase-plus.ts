import { noop } from 'es-toolkit';
import { ApiError, hasErrorCode } from '../api/api-error.ts';
import { verifyReceipt } from '../api/purchases.ts';
import type { StoreTransaction } from '../platform/purchases.ts';
import { storeAccount } from './account.ts';
import type { Dependencies } from './dependencies.ts';

/** In the order of precedence among several transactions. `unverified`: the server gave no verdict. */
const VERIFICATION_OUTCOMES = ['active', 'unverified', 'in-use', 'invalid', 'inactive'] as const;
type VerificationOutcome = (typeof VERIFICATION_OUTCOMES)[number];

export type PurchaseOutcome = VerificationOutcome | 'pending' | 'cancelled' | 'failed' | 'store-unreachable';

async function sendReceipt(dependencies: Dependencies, transaction: StoreTransaction): Promise<VerificationOutcome> {
  try {
    await storeAccount(dependencies, await verifyReceipt(dependencies.api, transaction));
    return 'active';
  } catch (error) {
    if (hasErrorCode(error, 'subscription_inactive')) {
      return 'inactive';
    }
    if (hasErrorCode(error, 'subscription_in_use')) {
      return 'in-use';
    }
    return hasErrorCode(error, 'invalid_receipt') ? 'invalid' : 'unverified';
  }
}

/** Sends each receipt to the server, and finishes the transactions that it verified. Never rejects. */
export async function verifyTransactions(
  dependencies: Dependencies,
  transactions: StoreTransaction[],
): Promise<VerificationOutcome> {
  const outcomes = new Set<VerificationOutcome>();
  for (const transaction of transactions) {
    const outcome = await sendReceipt(dependencies, transaction);
    outcomes.add(outcome);
    // The server has also recorded an expired subscription and another account's, so neither needs sending again.
    if (outcome !== 'unverified' && outcome !== 'invalid') {
      // If this fails, the store lists the transaction as unfinished again.
      await transaction.finish().catch(noop);
    }
  }
  dependencies.stores.purchase.setHasUnverifiedPurchase(outcomes.has('unverified'));
  return VERIFICATION_OUTCOMES.find((outcome) => outcomes.has(outcome)) ?? 'inactive';
}

function requireNetwork({ stores }: Dependencies): void {
  if (!stores.deviceStatus.isOnline) {
    throw new ApiError('offline', 'a receipt cannot be verified while isOnline is false');
  }
}

export async function restorePlus(dependencies: Dependencies): Promise<PurchaseOutcome> {
  requireNetwork(dependencies);
  const transactions = await dependencies.services.purchases.restore().catch(() => null);
  return transactions ? verifyTransactions(dependencies, transactions) : 'store-unreachable';
}

export async function purchasePlus(dependencies: Dependencies, accountId: string): Promise<PurchaseOutcome> {
  requireNetwork(dependencies);
  const result = await dependencies.services.purchases.purchase(accountId);
  if (result.status === 'purchased') {
    return verifyTransactions(dependencies, [result.transaction]);
  }
  return result.status === 'already-owned' ? restorePlus(dependencies) : result.status;
}
