import type { Pool } from 'pg';
import { runTransaction, type Database } from '../../db/database.ts';
import type { ModerationDecisionRow, TemplateRow } from '../../db/tables/templates.ts';
import { updateAccountRow } from '../accounts/queries.ts';
import { listAuthorTemplates, updateTemplateState } from '../templates/queries.ts';
import { deleteGenerationReport, insertDecision, resolveTemplateReports } from './queries.ts';

export type DecisionDetails = Pick<ModerationDecisionRow, 'moderatorName' | 'note' | 'createdAt'>;

/** Resolved reports no longer count, and their accounts cannot report the template again. */
async function applyDecision(
  transaction: Database,
  templateId: string,
  action: 'restore' | 'remove' | 'ban',
  details: DecisionDetails,
): Promise<void> {
  await updateTemplateState(transaction, templateId, { moderationState: action === 'restore' ? 'allowed' : 'removed' });
  await resolveTemplateReports(transaction, templateId, details.createdAt);
  await insertDecision(transaction, { ...details, subjectId: templateId, action });
}

export function restoreTemplate(pool: Pool, template: TemplateRow, details: DecisionDetails): Promise<void> {
  return runTransaction(pool, (transaction) => applyDecision(transaction, template.id, 'restore', details));
}

export function removeTemplate(pool: Pool, template: TemplateRow, details: DecisionDetails): Promise<void> {
  return runTransaction(pool, (transaction) => applyDecision(transaction, template.id, 'remove', details));
}

/** Removes every template of the author and refuses new ones. The author's private stories are not affected. */
export function banAuthor(pool: Pool, { authorId }: TemplateRow, details: DecisionDetails): Promise<void> {
  return runTransaction(pool, async (transaction) => {
    await updateAccountRow(transaction, authorId, { isBanned: true });
    for (const { id } of await listAuthorTemplates(transaction, authorId)) {
      await applyDecision(transaction, id, 'ban', details);
    }
  });
}

export function closeGenerationReport(pool: Pool, reportId: string, details: DecisionDetails): Promise<void> {
  return runTransaction(pool, async (transaction) => {
    await deleteGenerationReport(transaction, reportId);
    await insertDecision(transaction, { ...details, subjectId: reportId, action: 'close' });
  });
}
