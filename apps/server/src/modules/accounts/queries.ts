import { INITIAL_CREDITS } from '@social-story/core/api/limits.ts';
import { eq } from 'drizzle-orm';
import { getFirstRow, type Database } from '../../db/database.ts';
import { accounts, type AccountRow } from '../../db/tables/accounts.ts';

export type Credential = { email: string } | { deviceSecretHash: string };

export async function findAccountId(db: Database, credential: Credential): Promise<string | undefined> {
  const [account] = await db
    .select({ id: accounts.id })
    .from(accounts)
    .where(
      'email' in credential
        ? eq(accounts.email, credential.email)
        : eq(accounts.deviceSecretHash, credential.deviceSecretHash),
    );
  return account?.id;
}

/** Returns the id of the account with `credential`, also if a parallel request created it. */
export async function upsertAccount(db: Database, credential: Credential): Promise<string> {
  const rows = await db
    .insert(accounts)
    .values({ ...credential, ...INITIAL_CREDITS })
    .onConflictDoUpdate({ target: 'email' in credential ? accounts.email : accounts.deviceSecretHash, set: credential })
    .returning({ id: accounts.id });
  return getFirstRow(rows).id;
}

/**
 * Serializes the changes to what an account owns: its credits, the set of its stories, their members and its media.
 * The lock is held until `transaction` ends. Undefined if the account was deleted.
 */
export async function lockAccount(transaction: Database, accountId: string): Promise<AccountRow | undefined> {
  const [account] = await transaction.select().from(accounts).where(eq(accounts.id, accountId)).for('no key update');
  return account;
}

export async function updateAccountRow(db: Database, accountId: string, changes: Partial<AccountRow>): Promise<void> {
  await db.update(accounts).set(changes).where(eq(accounts.id, accountId));
}

export async function hasAccount(db: Database, accountId: string): Promise<boolean> {
  return (await db.$count(accounts, eq(accounts.id, accountId))) > 0;
}

/** Every row of the account is deleted by cascade. */
export async function deleteAccountRow(db: Database, accountId: string): Promise<void> {
  await db.delete(accounts).where(eq(accounts.id, accountId));
}
