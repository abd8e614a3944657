import { bigint, boolean, index, integer, pgTable, text, timestamp, uuid, varchar } from 'drizzle-orm/pg-core';

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().unique(),
  deviceSecretHash: text().unique('accounts_device_secret_hash_unique'),
  /** The AI provider that the consent names; null without consent. */
  consentProviderName: text(),
  consentAt: timestamp({ withTimezone: true }),
  syncEnabled: boolean().notNull().default(false),
  /** What remains of the initial credits. Monthly credits are in `allowances`. */
  storyCredits: integer().notNull(),
  pictureCredits: integer().notNull(),
  contentRulesAccepted: boolean().notNull().default(false),
  isBanned: boolean().notNull().default(false),
});
export type AccountRow = typeof accounts.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.accountId), index().on(table.expiresAt)],
);

export const emailCodes = pgTable('email_codes', {
  /** A keyed hash of the purpose and the email address. */
  recipientHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

/** Read and written by rate-limiter-flexible, which fixes the columns and their order. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
