import { ATTEMPTS_PER_CODE } from '@social-story/core/api/limits.ts';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { emailCodes, sessions } from '../../db/tables/accounts.ts';

export async function upsertEmailCode(db: Database, emailCode: typeof emailCodes.$inferInsert): Promise<void> {
  await db
    .insert(emailCodes)
    .values(emailCode)
    .onConflictDoUpdate({ target: emailCodes.recipientHash, set: emailCode });
}

/** One statement, so parallel guesses cannot exceed the limit. False if no attempt is available. */
export async function consumeCodeAttempt(db: Database, recipientHash: string, now: Date): Promise<boolean> {
  const { rowCount } = await db
    .update(emailCodes)
    .set({ attemptCount: sql`${emailCodes.attemptCount} + 1` })
    .where(
      and(
        eq(emailCodes.recipientHash, recipientHash),
        lt(emailCodes.attemptCount, ATTEMPTS_PER_CODE),
        gt(emailCodes.expiresAt, now),
      ),
    );
  return rowCount === 1;
}

/** False if `codeHash` does not match, or another request used the code first. */
export async function deleteMatchingCode(db: Database, recipientHash: string, codeHash: string): Promise<boolean> {
  const { rowCount } = await db
    .delete(emailCodes)
    .where(and(eq(emailCodes.recipientHash, recipientHash), eq(emailCodes.codeHash, codeHash)));
  return rowCount === 1;
}

export async function insertSession(db: Database, session: typeof sessions.$inferInsert): Promise<void> {
  await db.insert(sessions).values(session);
}

export async function updateSessionExpiry(db: Database, tokenHash: string, expiresAt: Date): Promise<void> {
  await db.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteSession(db: Database, tokenHash: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteExpiredCredentials(db: Database, now: Date): Promise<void> {
  await db.delete(emailCodes).where(lte(emailCodes.expiresAt, now));
  await db.delete(sessions).where(lte(sessions.expiresAt, now));
}
