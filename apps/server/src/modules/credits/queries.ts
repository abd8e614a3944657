import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { accounts } from '../../db/tables/accounts.ts';
import { allowances, isActiveSubscription, subscriptions } from '../../db/tables/billing.ts';
import { generations, type CreditType } from '../../db/tables/generations.ts';

/** A running generation reserves one credit until its deadline, so a crash costs nothing. */
export async function countReservedCredits(
  db: Database,
  accountId: string,
  creditType: CreditType,
  now: Date,
): Promise<number> {
  return db.$count(
    generations,
    and(
      eq(generations.accountId, accountId),
      eq(generations.creditType, creditType),
      eq(generations.state, 'running'),
      gt(generations.expiresAt, now),
    ),
  );
}

/** Uses the allowance that expires first. False if no active allowance has a credit. */
export async function decrementMonthlyCredits(
  db: Database,
  accountId: string,
  creditType: CreditType,
  now: Date,
): Promise<boolean> {
  const allowanceIds = db
    .select({ id: allowances.id })
    .from(subscriptions)
    .innerJoin(allowances, eq(allowances.id, subscriptions.allowanceId))
    .where(and(eq(subscriptions.accountId, accountId), isActiveSubscription(now), gt(allowances[creditType], 0)))
    .orderBy(subscriptions.expiresAt)
    .limit(1);
  const { rowCount } = await db
    .update(allowances)
    .set({ [creditType]: sql`${allowances[creditType]} - 1` })
    .where(inArray(allowances.id, allowanceIds));
  return rowCount === 1;
}

export async function decrementInitialCredits(db: Database, accountId: string, creditType: CreditType): Promise<void> {
  await db
    .update(accounts)
    .set({ [creditType]: sql`${accounts[creditType]} - 1` })
    .where(and(eq(accounts.id, accountId), gt(accounts[creditType], 0)));
}
