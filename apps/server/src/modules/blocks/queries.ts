import { and, desc, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { authorBlocks, IS_PUBLIC_TEMPLATE, templates, type AuthorBlockRow } from '../../db/tables/templates.ts';

interface TitledAuthorBlock extends Pick<AuthorBlockRow, 'id' | 'createdAt'> {
  templateTitle: string | null;
}

export async function insertAuthorBlock(db: Database, block: Omit<AuthorBlockRow, 'id'>): Promise<void> {
  await db.insert(authorBlocks).values(block).onConflictDoNothing();
}

export async function listAuthorBlockRows(db: Database, accountId: string): Promise<TitledAuthorBlock[]> {
  return db
    .select({
      id: authorBlocks.id,
      createdAt: authorBlocks.createdAt,
      templateTitle: sql<string | null>`${templates.content} ->> 'title'`,
    })
    .from(authorBlocks)
    .leftJoin(templates, and(eq(templates.id, authorBlocks.templateId), IS_PUBLIC_TEMPLATE))
    .where(eq(authorBlocks.accountId, accountId))
    .orderBy(desc(authorBlocks.createdAt));
}

export async function deleteAuthorBlock(db: Database, accountId: string, blockId: string): Promise<void> {
  await db.delete(authorBlocks).where(and(eq(authorBlocks.accountId, accountId), eq(authorBlocks.id, blockId)));
}
