import { and, eq, gt, type Placeholder, type SQL } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { accounts } from './accounts.ts';

/** What remains of the credits of one billing period. It outlives accounts, so a period is granted once. */
export const allowances = pgTable('allowances', {
  /** `<store>:<the store's id of the period>` */
  id: text().primaryKey(),
  storyCredits: integer().notNull(),
  pictureCredits: integer().notNull(),
});
export type AllowanceRow = typeof allowances.$inferSelect;

export const subscriptions = pgTable(
  'subscriptions',
  {
    store: text({ enum: ['app-store', 'play'] }).notNull(),
    /** The App Store's original transaction id, or Google Play's purchase token. */
    id: text().notNull(),
    accountId: uuid().references(() => accounts.id, { onDelete: 'set null' }),
    allowanceId: text()
      .notNull()
      .references(() => allowances.id),
    state: text({ enum: ['active', 'inactive', 'replaced'] }).notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    /** When the store was asked for this state. */
    checkedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.store, table.id] }), index().on(table.accountId)],
);
export type SubscriptionRow = typeof subscriptions.$inferSelect;

export function isActiveSubscription(now: Date | Placeholder): SQL | undefined {
  return and(eq(subscriptions.state, 'active'), gt(subscriptions.expiresAt, now));
}
