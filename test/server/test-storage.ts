import { hash } from 'node:crypto';
import { readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { createDatabaseIfMissing, getDatabaseUrl } from '@social-story/dev-server/databases.ts';
import type { AppDependencies } from '@social-story/server/context.ts';
import { connectDatabase } from '@social-story/server/db/connect-database.ts';
import { expect, inject, onTestFinished } from 'vitest';

const POOL_SIZE = 4;

type Pool = AppDependencies['pool'];

export interface TestStorage {
  databaseUrl: string;
  pool: Pool;
  mediaDirectory: string;
}

export async function listTableNames(pool: Pool, schemaNames: string[]): Promise<string[]> {
  const { rows } = await pool.query<{ name: string }>(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname = any($1)`,
    [schemaNames],
  );
  return rows.map(({ name }) => name);
}

async function deleteAllRows(pool: Pool): Promise<void> {
  const tableNames = await listTableNames(pool, ['public']);
  // One statement, so that foreign keys are checked at its end. TRUNCATE is slower on small tables.
  const deletions = tableNames.map((tableName, index) => `deletion_${index} as (delete from ${tableName})`);
  await pool.query(`with ${deletions.join(', ')} delete from pgboss.job`);
}

/** Opens the database and the media directory of the current test file, and empties both when the test ends. */
export async function openTestStorage(): Promise<TestStorage> {
  const templateName = inject('templateDatabaseName');
  const databaseName = `${templateName}_${hash('sha256', expect.getState().testPath ?? '').slice(0, 12)}`;
  await createDatabaseIfMissing(databaseName, templateName);
  const databaseUrl = getDatabaseUrl(databaseName);
  const pool = await connectDatabase(databaseUrl, POOL_SIZE);
  const mediaDirectory = join(tmpdir(), databaseName);

  onTestFinished(async () => {
    await deleteAllRows(pool);
    await pool.end();
    await rm(mediaDirectory, { recursive: true, force: true });
  });
  return { databaseUrl, pool, mediaDirectory };
}

/** Every row of every table, the job queue's included, as text. */
export async function dumpDatabase({ pool }: TestStorage): Promise<string> {
  const tableNames = await listTableNames(pool, ['public', 'pgboss']);
  const selections = tableNames.map((tableName) => `select '${tableName} ' || t::text as line from ${tableName} t`);
  const { rows } = await pool.query<{ line: string }>(selections.join(' union all '));
  return rows.map(({ line }) => line).join('\n');
}

/** The paths of all files, relative to the media directory. */
export async function listMediaFiles({ mediaDirectory }: TestStorage): Promise<string[]> {
  const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => relative(mediaDirectory, join(entry.parentPath, entry.name)));
}
