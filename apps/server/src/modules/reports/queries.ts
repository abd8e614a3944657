import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { generationReports, templateReports } from '../../db/tables/templates.ts';

/** Does nothing if the account has reported the template before. */
export async function insertTemplateReport(db: Database, report: typeof templateReports.$inferInsert): Promise<void> {
  await db.insert(templateReports).values(report).onConflictDoNothing();
}

export async function countUnresolvedReports(db: Database, templateId: string): Promise<number> {
  return db.$count(
    templateReports,
    and(eq(templateReports.templateId, templateId), isNull(templateReports.resolvedAt)),
  );
}

export async function insertGenerationReport(
  db: Database,
  report: typeof generationReports.$inferInsert,
): Promise<void> {
  await db.insert(generationReports).values(report);
}
