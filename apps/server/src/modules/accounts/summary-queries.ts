import { and, eq, gt, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { accounts, sessions, type AccountRow } from '../../db/tables/accounts.ts';
import { allowances, isActiveSubscription, subscriptions } from '../../db/tables/billing.ts';
import { authorBlocks } from '../../db/tables/templates.ts';

interface ActiveAllowance {
  storyCredits: number;
  pictureCredits: number;
  resetAt: string;
}

/** An account with the values that other tables hold for it. */
export interface AccountSummary {
  account: AccountRow;
  /** Null without an active subscription. */
  allowance: ActiveAllowance | null;
  authorBlockIds: string[];
}

export interface ActiveSession extends AccountSummary {
  tokenHash: string;
  expiresAt: Date;
}

function selectAllowance(db: Database, now: Date | Placeholder): SQL<ActiveAllowance | null> {
  const allowance = sql`json_build_object(
    'storyCredits', sum(${allowances.storyCredits}),
    'pictureCredits', sum(${allowances.pictureCredits}),
    'resetAt', min(${subscriptions.expiresAt}))`;
  const subquery = db
    .select({ allowance })
    .from(subscriptions)
    .innerJoin(allowances, eq(allowances.id, subscriptions.allowanceId))
    .where(and(eq(subscriptions.accountId, accounts.id), isActiveSubscription(now)))
    .groupBy(subscriptions.accountId);
  return sql`${subquery}`;
}

function selectAuthorBlockIds(db: Database): SQL<string[]> {
  const subquery = db.select({ id: authorBlocks.id }).from(authorBlocks).where(eq(authorBlocks.accountId, accounts.id));
  return sql`array${subquery}`;
}

export async function findAccountSummary(
  db: Database,
  accountId: string,
  now: Date,
): Promise<AccountSummary | undefined> {
  const [summary] = await db
    .select({ account: accounts, allowance: selectAllowance(db, now), authorBlockIds: selectAuthorBlockIds(db) })
    .from(accounts)
    .where(eq(accounts.id, accountId));
  return summary;
}

/** A prepared statement, because every authenticated request runs it. */
export function prepareFindActiveSession(
  db: Database,
): (tokenHash: string, now: Date) => Promise<ActiveSession | undefined> {
  const statement = db
    .select({
      tokenHash: sessions.tokenHash,
      expiresAt: sessions.expiresAt,
      account: accounts,
      allowance: selectAllowance(db, sql.placeholder('now')),
      authorBlockIds: selectAuthorBlockIds(db),
    })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), gt(sessions.expiresAt, sql.placeholder('now'))))
    .prepare('find_active_session');
  return async (tokenHash, now) => {
    const [session] = await statement.execute({ tokenHash, now });
    return session;
  };
}
