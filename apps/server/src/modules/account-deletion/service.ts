import type { CodeVerification } from '@social-story/core/api/auth.ts';
import type { AppContext } from '../../context.ts';
import { runTransaction } from '../../db/database.ts';
import { enqueueMediaRemoval } from '../../jobs/job-queue.ts';
import { deleteAccountRow, findAccountId, lockAccount } from '../accounts/queries.ts';
import { consumeEmailCode } from '../auth/email-codes.ts';
import { revokeEditionsOfOwner } from '../editions/queries.ts';
import { getAccountDirectoryKey } from '../media/media-keys.ts';

/** The members' tombstones and the subscription remain. Neither holds anything that identifies the account. */
export function deleteAccount(context: AppContext, accountId: string): Promise<void> {
  return runTransaction(context.pool, async (transaction) => {
    await lockAccount(transaction, accountId);
    await revokeEditionsOfOwner(transaction, accountId);
    await deleteAccountRow(transaction, accountId);
    await enqueueMediaRemoval(context.jobQueue, transaction, getAccountDirectoryKey(accountId));
  });
}

/** False if the verified address has no account. */
export async function deleteAccountWithCode(context: AppContext, verification: CodeVerification): Promise<boolean> {
  await consumeEmailCode(context, 'delete-account', verification);
  const accountId = await findAccountId(context.db, { email: verification.email });
  if (accountId === undefined) {
    return false;
  }
  await deleteAccount(context, accountId);
  return true;
}
