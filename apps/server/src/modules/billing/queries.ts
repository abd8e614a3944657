import type { Store } from '@social-story/core/api/billing.ts';
import { and, eq, isNotNull, lte, ne, sql } from 'drizzle-orm';
import { getFirstRow, type Database } from '../../db/database.ts';
import { allowances, subscriptions, type AllowanceRow, type SubscriptionRow } from '../../db/tables/billing.ts';

/** An advisory lock, because the row may not exist yet. It is held until `transaction` ends. */
export async function lockSubscription(
  transaction: Database,
  store: Store,
  subscriptionId: string,
): Promise<SubscriptionRow | undefined> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${store}), hashtext(${subscriptionId}))`);
  const [subscription] = await transaction
    .select()
    .from(subscriptions)
    .where(and(eq(subscriptions.store, store), eq(subscriptions.id, subscriptionId)));
  return subscription;
}

export async function upsertSubscription(db: Database, subscription: SubscriptionRow): Promise<SubscriptionRow> {
  const rows = await db
    .insert(subscriptions)
    .values(subscription)
    .onConflictDoUpdate({ target: [subscriptions.store, subscriptions.id], set: subscription })
    .returning();
  return getFirstRow(rows);
}

export async function updateCheckTime(db: Database, { store, id }: SubscriptionRow, checkedAt: Date): Promise<void> {
  await db
    .update(subscriptions)
    .set({ checkedAt })
    .where(and(eq(subscriptions.store, store), eq(subscriptions.id, id)));
}

/** A subscription is due when its period ends, and then at intervals that double. */
export async function listSubscriptionsDueForCheck(db: Database, now: Date): Promise<SubscriptionRow[]> {
  const { accountId, state, expiresAt, checkedAt } = subscriptions;
  const isDue = sql`${checkedAt} + (${checkedAt} - ${expiresAt}) < ${now}`;
  return db
    .select()
    .from(subscriptions)
    .where(and(isNotNull(accountId), ne(state, 'replaced'), lte(expiresAt, now), isDue));
}

export async function getAllowance(db: Database, allowanceId: string): Promise<AllowanceRow> {
  return getFirstRow(await db.select().from(allowances).where(eq(allowances.id, allowanceId)));
}

/** Does nothing if the period has an allowance already. */
export async function insertAllowance(db: Database, allowance: AllowanceRow): Promise<void> {
  await db.insert(allowances).values(allowance).onConflictDoNothing();
}
