import type { Story } from '@social-story/core/story/story-schema.ts';
import { and, gt, isNull, type SQL } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, primaryKey, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { accounts } from './accounts.ts';

export const stories = pgTable(
  'stories',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    version: uuid().notNull(),
    document: jsonb().$type<Story>().notNull(),
    /** `documentBytes` and `mediaFileNames` are derived from `document`. */
    documentBytes: integer().notNull(),
    mediaFileNames: text().array().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);
export type StoryRow = typeof stories.$inferSelect;

/** Every version that the server accepted, the current one included. */
export const storyVersions = pgTable(
  'story_versions',
  {
    storyId: uuid()
      .notNull()
      .references(() => stories.id, { onDelete: 'cascade' }),
    version: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.storyId, table.version] })],
);

/**
 * The access of an account to a story, the owner's included. `storyId` is not a foreign key: a `deleted` or
 * `revoked` row outlives the story, as the tombstone that tells the account's devices to remove it.
 */
export const memberships = pgTable(
  'memberships',
  {
    id: uuid().primaryKey().defaultRandom(),
    storyId: uuid().notNull(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    role: text({ enum: ['owner', 'editor', 'viewer'] }).notNull(),
    state: text({ enum: ['active', 'deleted', 'revoked'] }).notNull(),
    /** The owner's name for the member. */
    label: text().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [uniqueIndex().on(table.accountId, table.storyId), index().on(table.storyId)],
);
export type MembershipRow = typeof memberships.$inferSelect;

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey(),
    storyId: uuid()
      .notNull()
      .references(() => stories.id, { onDelete: 'cascade' }),
    codeHash: text().notNull().unique('invites_code_hash_unique'),
    role: text({ enum: ['editor', 'viewer'] }).notNull(),
    label: text().notNull(),
    acceptedById: uuid().references(() => accounts.id, { onDelete: 'cascade' }),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.storyId)],
);
export type InviteRow = typeof invites.$inferSelect;

export function isPendingInvite(now: Date): SQL | undefined {
  return and(isNull(invites.acceptedById), gt(invites.expiresAt, now));
}

/** `storyId` is not a foreign key: a device uploads the media of a new story before it pushes the story. */
export const mediaFiles = pgTable(
  'media_files',
  {
    ownerId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    storyId: uuid().notNull(),
    fileName: text().notNull(),
    byteCount: integer().notNull(),
    unreferencedSince: timestamp({ withTimezone: true }),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.storyId, table.fileName] })],
);
export type MediaFileRow = typeof mediaFiles.$inferSelect;
