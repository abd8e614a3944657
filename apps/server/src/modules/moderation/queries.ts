import { and, count, desc, eq, isNotNull, isNull, min, or, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import {
  generationReports,
  moderationDecisions,
  templateReports,
  templates,
  type GenerationReportRow,
  type ModerationDecisionRow,
  type TemplateReportRow,
  type TemplateRow,
} from '../../db/tables/templates.ts';

interface QueuedTemplate extends Pick<TemplateRow, 'id' | 'moderationState'> {
  title: string;
  reportCount: number;
}

/** Hidden templates first, then those with unresolved reports; the oldest report first. */
export async function listQueuedTemplates(db: Database): Promise<QueuedTemplate[]> {
  const isHidden = eq(templates.moderationState, 'hidden');
  return db
    .select({
      id: templates.id,
      moderationState: templates.moderationState,
      title: sql<string>`${templates.content} ->> 'title'`,
      reportCount: count(templateReports.reporterId),
    })
    .from(templates)
    .leftJoin(templateReports, and(eq(templateReports.templateId, templates.id), isNull(templateReports.resolvedAt)))
    .where(or(isHidden, isNotNull(templateReports.reporterId)))
    .groupBy(templates.id)
    .orderBy(desc(isHidden), min(templateReports.createdAt));
}

export async function listTemplateReports(db: Database, templateId: string): Promise<TemplateReportRow[]> {
  return db
    .select()
    .from(templateReports)
    .where(eq(templateReports.templateId, templateId))
    .orderBy(templateReports.createdAt);
}

export async function resolveTemplateReports(db: Database, templateId: string, resolvedAt: Date): Promise<void> {
  await db
    .update(templateReports)
    .set({ resolvedAt })
    .where(and(eq(templateReports.templateId, templateId), isNull(templateReports.resolvedAt)));
}

export async function listGenerationReports(
  db: Database,
): Promise<Pick<GenerationReportRow, 'id' | 'kind' | 'reason'>[]> {
  const { id, kind, reason, createdAt } = generationReports;
  return db.select({ id, kind, reason }).from(generationReports).orderBy(createdAt);
}

export async function findGenerationReport(db: Database, reportId: string): Promise<GenerationReportRow | undefined> {
  const [report] = await db.select().from(generationReports).where(eq(generationReports.id, reportId));
  return report;
}

export async function deleteGenerationReport(db: Database, reportId: string): Promise<void> {
  await db.delete(generationReports).where(eq(generationReports.id, reportId));
}

export async function insertDecision(db: Database, decision: Omit<ModerationDecisionRow, 'id'>): Promise<void> {
  await db.insert(moderationDecisions).values(decision);
}

export async function listDecisions(db: Database, subjectId: string): Promise<ModerationDecisionRow[]> {
  return db
    .select()
    .from(moderationDecisions)
    .where(eq(moderationDecisions.subjectId, subjectId))
    .orderBy(moderationDecisions.id);
}
