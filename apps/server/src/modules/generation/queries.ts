import { and, eq, gt, lte, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { generations, type GenerationRow } from '../../db/tables/generations.ts';

export type GenerationKey = Pick<GenerationRow, 'accountId' | 'idempotencyKey'>;
export type GenerationResult = Pick<GenerationRow, 'draft' | 'picture'>;

export const EMPTY_RESULT: GenerationResult = { draft: null, picture: null };

function hasKey({ accountId, idempotencyKey }: GenerationKey): SQL | undefined {
  return and(eq(generations.accountId, accountId), eq(generations.idempotencyKey, idempotencyKey));
}

function hasState(generationId: string, state: GenerationRow['state']): SQL | undefined {
  return and(eq(generations.id, generationId), eq(generations.state, state));
}

export async function findUnexpiredGeneration(
  db: Database,
  key: GenerationKey,
  now: Date,
): Promise<GenerationRow | undefined> {
  const [generation] = await db
    .select()
    .from(generations)
    .where(and(hasKey(key), gt(generations.expiresAt, now)));
  return generation;
}

export async function findGenerationState(
  db: Database,
  generationId: string,
): Promise<GenerationRow['state'] | undefined> {
  const [generation] = await db
    .select({ state: generations.state })
    .from(generations)
    .where(eq(generations.id, generationId));
  return generation?.state;
}

/** Replaces the generation with the same key, its id included. */
export async function upsertGeneration(db: Database, generation: GenerationRow): Promise<void> {
  await db
    .insert(generations)
    .values(generation)
    .onConflictDoUpdate({ target: [generations.accountId, generations.idempotencyKey], set: generation });
}

/** False if the generation was cancelled or is past its deadline. */
export async function storeGenerationResult(
  db: Database,
  generationId: string,
  changes: GenerationResult & { expiresAt: Date },
  now: Date,
): Promise<boolean> {
  const { rowCount } = await db
    .update(generations)
    .set({ ...changes, state: 'succeeded' })
    .where(and(hasState(generationId, 'running'), gt(generations.expiresAt, now)));
  return rowCount === 1;
}

export async function deleteRunningGeneration(db: Database, generationId: string): Promise<void> {
  await db.delete(generations).where(hasState(generationId, 'running'));
}

/** The row stays, so a delayed duplicate of the request is not charged. */
export async function clearGenerationResult(db: Database, key: GenerationKey): Promise<void> {
  await db.update(generations).set(EMPTY_RESULT).where(hasKey(key));
}

export async function deleteExpiredGenerations(db: Database, now: Date): Promise<void> {
  await db.delete(generations).where(lte(generations.expiresAt, now));
}
