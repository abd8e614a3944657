import type { TemplateListQuery } from '@social-story/core/api/templates.ts';
import { and, desc, eq, lt, notExists, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import {
  authorBlocks,
  IS_PUBLIC_TEMPLATE,
  templateReports,
  templates,
  type TemplateRow,
} from '../../db/tables/templates.ts';

function isVisibleTo(db: Database, accountId: string): SQL | undefined {
  const blocks = db
    .select({ id: authorBlocks.id })
    .from(authorBlocks)
    .where(and(eq(authorBlocks.accountId, accountId), eq(authorBlocks.authorId, templates.authorId)));
  const ownReports = db
    .select({ id: templateReports.templateId })
    .from(templateReports)
    .where(and(eq(templateReports.reporterId, accountId), eq(templateReports.templateId, templates.id)));
  return and(IS_PUBLIC_TEMPLATE, notExists(blocks), notExists(ownReports));
}

/** Every word of `query` must match, as a prefix, so that results appear while the user types. */
function matchesQuery(db: Database, query: string): SQL | undefined {
  const terms = query.match(/[\p{L}\p{M}\p{N}]+/gu)?.map((word) => `${word}:*`);
  if (!terms) {
    return undefined;
  }
  const leadingQuery = sql`to_tsquery('english', ${terms.slice(0, -1).join(' & ')})`;
  // The last word may be incomplete: "swimmi" is a prefix of "swimming", but not of its stem.
  const lastQuery = sql`to_tsquery('english', ${terms.at(-1)}) || to_tsquery('simple', ${terms.at(-1)})`;
  const matches = db
    .select({ sequenceNumber: templates.sequenceNumber })
    .from(templates)
    .where(sql`${templates.searchVector} @@ (${leadingQuery} && (${lastQuery}))`);
  // array() makes the planner use the text index. With a plain condition it scans all templates, newest first.
  return sql`${templates.sequenceNumber} = any(array${matches})`;
}

export async function listVisibleTemplates(
  db: Database,
  accountId: string,
  { query = '', cursor }: TemplateListQuery,
  limit: number,
): Promise<TemplateRow[]> {
  const isAfterCursor = cursor === undefined ? undefined : lt(templates.sequenceNumber, Number(cursor));
  return db
    .select()
    .from(templates)
    .where(and(isVisibleTo(db, accountId), matchesQuery(db, query), isAfterCursor))
    .orderBy(desc(templates.sequenceNumber))
    .limit(limit);
}

export async function findVisibleTemplate(
  db: Database,
  accountId: string,
  templateId: string,
): Promise<TemplateRow | undefined> {
  const [template] = await db
    .select()
    .from(templates)
    .where(and(eq(templates.id, templateId), isVisibleTo(db, accountId)));
  return template;
}
