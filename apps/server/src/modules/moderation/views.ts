import { isDeepStrictEqual } from 'node:util';
import type { TemplateContent } from '@social-story/core/api/templates.ts';
import type { Database } from '../../db/database.ts';
import type { TemplateReportRow, TemplateRow } from '../../db/tables/templates.ts';
import { listDecisions, listGenerationReports, listQueuedTemplates, listTemplateReports } from './queries.ts';

/** Control characters, line separators, and format characters such as the overrides of text direction. */
const UNPRINTABLE_CHARACTERS = /[\p{Cc}\p{Cf}\p{Zl}\p{Zp}]/gu;

export function escapeForTerminal(line: string): string {
  return line.replace(UNPRINTABLE_CHARACTERS, (character) => `\\u{${character.codePointAt(0)?.toString(16)}}`);
}

function indentLines(lines: string[]): string[] {
  return lines.map((line) => `  ${line}`);
}

function formatContent({ title, situation, pages }: TemplateContent): string[] {
  const pageLines = pages.map(
    ({ sentences }, index) => `Page ${index + 1}: ${sentences.map(({ text }) => text).join(' ')}`,
  );
  return indentLines([`Title: ${title}`, `Situation: ${situation}`, ...pageLines]);
}

function formatReport(report: TemplateReportRow, currentContent: TemplateContent): string[] {
  const summary = `${report.createdAt.toISOString()}  ${report.reason}  ${report.resolvedAt ? 'resolved' : 'unresolved'}`;
  return isDeepStrictEqual(report.content, currentContent)
    ? [summary]
    : [`${summary}, about this earlier text:`, ...formatContent(report.content)];
}

export async function describeQueue(db: Database): Promise<string[]> {
  const templates = await listQueuedTemplates(db);
  const reports = await listGenerationReports(db);
  return [
    `Reported templates: ${templates.length}`,
    ...indentLines(
      templates.map(
        ({ id, moderationState, reportCount, title }) => `${id}  ${moderationState}  reports: ${reportCount}  ${title}`,
      ),
    ),
    `Reported drafts and pictures: ${reports.length}`,
    ...indentLines(reports.map(({ id, kind, reason }) => `${id}  ${kind}  ${reason}`)),
  ];
}

export async function describeTemplate(db: Database, template: TemplateRow): Promise<string[]> {
  const reports = await listTemplateReports(db, template.id);
  const decisions = await listDecisions(db, template.id);
  return [
    `Template ${template.id}: ${template.publicationState}, ${template.moderationState}`,
    ...formatContent(template.content),
    `Reports: ${reports.length}`,
    ...indentLines(reports.flatMap((report) => formatReport(report, template.content))),
    `Decisions: ${decisions.length}`,
    ...indentLines(
      decisions.map(
        ({ createdAt, action, moderatorName, note }) =>
          `${createdAt.toISOString()}  ${action}  ${moderatorName}  ${note}`,
      ),
    ),
  ];
}
