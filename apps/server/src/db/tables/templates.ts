import type { ReportReason } from '@social-story/core/api/reports.ts';
import type { TemplateContent } from '@social-story/core/api/templates.ts';
import type { TextViolation } from '@social-story/core/api/text-violation.ts';
import { and, eq, sql } from 'drizzle-orm';
import { bigserial, index, jsonb, pgTable, primaryKey, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { bytea, tsvector } from '../column-types.ts';
import { accounts } from './accounts.ts';

const SEARCHABLE_TEXTS = sql`jsonb_path_query_array(content, '$.pages[*].sentences[*].text') || (content -> 'title') || (content -> 'situation')`;

export const templates = pgTable(
  'templates',
  {
    id: uuid().primaryKey().defaultRandom(),
    authorId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    storyId: uuid().notNull(),
    content: jsonb().$type<TemplateContent>().notNull(),
    /** The result of the author's last action. It never changes `moderationState`. */
    publicationState: text({ enum: ['published', 'rejected', 'withdrawn'] }).notNull(),
    moderationState: text({ enum: ['allowed', 'hidden', 'removed'] })
      .notNull()
      .default('allowed'),
    violations: jsonb().$type<TextViolation[]>().notNull(),
    publishedAt: timestamp({ withTimezone: true }).notNull(),
    /** The order of publication, and the pagination cursor. */
    sequenceNumber: bigserial({ mode: 'number' }).notNull(),
    /** Each word as its English stem and as it is written. */
    searchVector: tsvector().generatedAlwaysAs(
      sql`to_tsvector('english', ${SEARCHABLE_TEXTS}) || to_tsvector('simple', ${SEARCHABLE_TEXTS})`,
    ),
  },
  (table) => [
    uniqueIndex().on(table.authorId, table.storyId),
    uniqueIndex().on(table.sequenceNumber),
    index().using('gin', table.searchVector).with({ fastupdate: false }),
  ],
);
export type TemplateRow = typeof templates.$inferSelect;

export const IS_PUBLIC_TEMPLATE = and(
  eq(templates.publicationState, 'published'),
  eq(templates.moderationState, 'allowed'),
);

export const templateReports = pgTable(
  'template_reports',
  {
    templateId: uuid()
      .notNull()
      .references(() => templates.id, { onDelete: 'cascade' }),
    reporterId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    reason: text().$type<ReportReason>().notNull(),
    /** The content at the time of the report: the author may replace it before a moderator reads it. */
    content: jsonb().$type<TemplateContent>().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    resolvedAt: timestamp({ withTimezone: true }),
  },
  (table) => [primaryKey({ columns: [table.templateId, table.reporterId] }), index().on(table.reporterId)],
);
export type TemplateReportRow = typeof templateReports.$inferSelect;

export const generationReports = pgTable('generation_reports', {
  id: uuid().primaryKey().defaultRandom(),
  reporterId: uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  kind: text({ enum: ['draft', 'picture'] }).notNull(),
  reason: text().$type<ReportReason>().notNull(),
  text: text().notNull(),
  picture: bytea(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
});
export type GenerationReportRow = typeof generationReports.$inferSelect;

export const authorBlocks = pgTable(
  'author_blocks',
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    authorId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    templateId: uuid()
      .notNull()
      .references(() => templates.id, { onDelete: 'cascade' }),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [uniqueIndex().on(table.accountId, table.authorId)],
);
export type AuthorBlockRow = typeof authorBlocks.$inferSelect;

export const moderationDecisions = pgTable('moderation_decisions', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  /** A template or a generation report. Not a foreign key: the record outlives its subject. */
  subjectId: uuid().notNull(),
  action: text({ enum: ['restore', 'remove', 'ban', 'close'] }).notNull(),
  moderatorName: text().notNull(),
  note: text().notNull(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
});
export type ModerationDecisionRow = typeof moderationDecisions.$inferSelect;
