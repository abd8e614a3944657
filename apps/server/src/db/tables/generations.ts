import type { Draft } from '@social-story/core/drafts/draft-schema.ts';
import { jsonb, pgTable, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { bytea } from '../column-types.ts';
import { accounts } from './accounts.ts';

export const generations = pgTable(
  'generations',
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    idempotencyKey: text().notNull(),
    state: text({ enum: ['running', 'succeeded', 'cancelled'] }).notNull(),
    /** `creditType` and `requestHash` are null once the generation is cancelled. */
    creditType: text({ enum: ['storyCredits', 'pictureCredits'] }),
    requestHash: text(),
    draft: jsonb().$type<Draft>(),
    picture: bytea(),
    /** The deadline while the generation runs, and afterwards the end of its retention. */
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [uniqueIndex().on(table.accountId, table.idempotencyKey)],
);
export type GenerationRow = typeof generations.$inferSelect;
export type CreditType = NonNullable<GenerationRow['creditType']>;
