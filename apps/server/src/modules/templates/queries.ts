import type { TemplateContent } from '@social-story/core/api/templates.ts';
import { and, desc, eq, ne, sql } from 'drizzle-orm';
import { getFirstRow, type Database } from '../../db/database.ts';
import { templates, type TemplateRow } from '../../db/tables/templates.ts';

type PublicationRow = Pick<
  TemplateRow,
  'authorId' | 'storyId' | 'content' | 'publicationState' | 'violations' | 'publishedAt'
>;

export async function findTemplate(db: Database, templateId: string): Promise<TemplateRow | undefined> {
  const [template] = await db.select().from(templates).where(eq(templates.id, templateId));
  return template;
}

/** Serializes the reports of a template and the decisions about it. */
export async function lockTemplate(transaction: Database, templateId: string): Promise<TemplateRow | undefined> {
  const [template] = await transaction
    .select()
    .from(templates)
    .where(eq(templates.id, templateId))
    .for('no key update');
  return template;
}

export async function listAuthorTemplates(db: Database, authorId: string): Promise<TemplateRow[]> {
  return db.select().from(templates).where(eq(templates.authorId, authorId)).orderBy(desc(templates.sequenceNumber));
}

/** A hidden or removed template of the author with the same pages. */
export async function findModeratedDuplicate(
  db: Database,
  authorId: string,
  { pages }: TemplateContent,
): Promise<TemplateRow | undefined> {
  const hasSamePages = sql`${templates.content} -> 'pages' = ${JSON.stringify(pages)}::jsonb`;
  const [template] = await db
    .select()
    .from(templates)
    .where(and(eq(templates.authorId, authorId), ne(templates.moderationState, 'allowed'), hasSamePages));
  return template;
}

/** A replaced template keeps its id, and with it its reports and `moderationState`. */
export async function upsertTemplate(db: Database, publication: PublicationRow): Promise<TemplateRow> {
  const rows = await db
    .insert(templates)
    .values(publication)
    .onConflictDoUpdate({
      target: [templates.authorId, templates.storyId],
      set: { ...publication, sequenceNumber: sql`excluded.sequence_number` },
    })
    .returning();
  return getFirstRow(rows);
}

export async function updateTemplateState(
  db: Database,
  templateId: string,
  state: Pick<TemplateRow, 'publicationState'> | Pick<TemplateRow, 'moderationState'>,
): Promise<void> {
  await db.update(templates).set(state).where(eq(templates.id, templateId));
}
