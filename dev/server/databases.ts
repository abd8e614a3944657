import { userInfo } from 'node:os';
import { databaseConfigSchema, parseEnvironment } from '@social-story/server/config.ts';
import { connectDatabase, migrateDatabase } from '@social-story/server/db/connect-database.ts';
import { describeCause, StartupError } from '@social-story/server/process/startup-error.ts';
import { escapeIdentifier, type Pool, type QueryResult } from 'pg';

const DEFAULT_SERVER_URL = 'postgres://127.0.0.1:5432';
const DEFAULT_DATABASE_NAME = 'social_story_dev';
const MAINTENANCE_DATABASE_NAME = 'postgres';

/** DATABASE_URL or the local server. Like psql, it defaults to the operating system's user name. */
function getServerUrl(): URL {
  const { DATABASE_URL = DEFAULT_SERVER_URL } = parseEnvironment(databaseConfigSchema.partial(), process.env);
  const url = new URL(DATABASE_URL);
  if (url.username === '' && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  }
  return url;
}

export function getDevDatabaseName(): string {
  return decodeURIComponent(getServerUrl().pathname.slice(1)) || DEFAULT_DATABASE_NAME;
}

export function getDatabaseUrl(databaseName: string): string {
  const url = getServerUrl();
  url.pathname = `/${encodeURIComponent(databaseName)}`;
  return url.href;
}

async function runMaintenanceQuery(text: string): Promise<QueryResult<{ name: string }>> {
  const pool = await connectDatabase(getDatabaseUrl(MAINTENANCE_DATABASE_NAME), 1);
  try {
    return await pool.query(text);
  } finally {
    await pool.end();
  }
}

export async function listDatabaseNames(): Promise<string[]> {
  const { rows } = await runMaintenanceQuery('select datname as name from pg_database');
  return rows.map(({ name }) => name);
}

export async function createDatabaseIfMissing(databaseName: string, templateName = 'template0'): Promise<void> {
  if ((await listDatabaseNames()).includes(databaseName)) {
    return;
  }
  try {
    await runMaintenanceQuery(
      `create database ${escapeIdentifier(databaseName)} template ${escapeIdentifier(templateName)}`,
    );
  } catch (error) {
    throw new StartupError(
      `Cannot create ${databaseName} (${describeCause(error)}). Set DATABASE_URL to a role with CREATEDB.`,
    );
  }
}

export async function openMigratedDatabase(databaseName: string, poolSize?: number): Promise<Pool> {
  await createDatabaseIfMissing(databaseName);
  const pool = await connectDatabase(getDatabaseUrl(databaseName), poolSize);
  await migrateDatabase(pool);
  return pool;
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runMaintenanceQuery(`drop database if exists ${escapeIdentifier(databaseName)} with (force)`);
}
