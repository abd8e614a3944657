import { and, eq, exists, isNotNull, isNull, lte, not, sql, sum, type SQL } from 'drizzle-orm';
import { getFirstRow, type Database } from '../../db/database.ts';
import { mediaFiles, stories, type MediaFileRow } from '../../db/tables/stories.ts';

export type StoryMediaId = Pick<MediaFileRow, 'ownerId' | 'storyId'>;
export type MediaFileId = Pick<MediaFileRow, 'ownerId' | 'storyId' | 'fileName'>;

function belongsToStory({ ownerId, storyId }: StoryMediaId): SQL | undefined {
  return and(eq(mediaFiles.ownerId, ownerId), eq(mediaFiles.storyId, storyId));
}

function hasFileId(file: MediaFileId): SQL | undefined {
  return and(belongsToStory(file), eq(mediaFiles.fileName, file.fileName));
}

function isReferenced(db: Database): SQL {
  const hasFileName = sql`${mediaFiles.fileName} = any(${stories.mediaFileNames})`;
  return exists(
    db
      .select({ id: stories.id })
      .from(stories)
      .where(and(eq(stories.id, mediaFiles.storyId), eq(stories.ownerId, mediaFiles.ownerId), hasFileName)),
  );
}

export async function listRecordedFileNames(db: Database, story: StoryMediaId): Promise<string[]> {
  const rows = await db.select({ fileName: mediaFiles.fileName }).from(mediaFiles).where(belongsToStory(story));
  return rows.map(({ fileName }) => fileName);
}

export async function sumMediaBytes(db: Database, ownerId: string): Promise<number> {
  const rows = await db
    .select({ byteCount: sum(mediaFiles.byteCount) })
    .from(mediaFiles)
    .where(eq(mediaFiles.ownerId, ownerId));
  return Number(getFirstRow(rows).byteCount ?? 0);
}

export async function insertMediaRow(db: Database, file: MediaFileId, byteCount: number): Promise<void> {
  await db
    .insert(mediaFiles)
    .values({ ...file, byteCount })
    .onConflictDoNothing();
}

export async function deleteMediaRow(db: Database, file: MediaFileId): Promise<void> {
  await db.delete(mediaFiles).where(hasFileId(file));
}

export async function deleteStoryMediaRows(db: Database, story: StoryMediaId): Promise<void> {
  await db.delete(mediaFiles).where(belongsToStory(story));
}

export async function updateUnreferencedTimes(db: Database, now: Date): Promise<void> {
  await db
    .update(mediaFiles)
    .set({ unreferencedSince: null })
    .where(and(isNotNull(mediaFiles.unreferencedSince), isReferenced(db)));
  await db
    .update(mediaFiles)
    .set({ unreferencedSince: now })
    .where(and(isNull(mediaFiles.unreferencedSince), not(isReferenced(db))));
}

export async function listUnreferencedFiles(db: Database, unreferencedBefore: Date): Promise<MediaFileId[]> {
  return db.select().from(mediaFiles).where(lte(mediaFiles.unreferencedSince, unreferencedBefore));
}

/** False if the story references the file again. */
export async function deleteUnreferencedMediaRow(db: Database, file: MediaFileId): Promise<boolean> {
  const { rowCount } = await db.delete(mediaFiles).where(and(hasFileId(file), not(isReferenced(db))));
  return rowCount === 1;
}
