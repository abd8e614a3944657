import { join } from 'node:path';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Pool } from 'pg';
import { describeCause, StartupError } from '../process/startup-error.ts';

const MIGRATIONS_DIRECTORY = join(import.meta.dirname, 'migrations');
const MIGRATION_LOCK_ID = 1;
const CONNECTION_TIMEOUT_MS = 10_000;
const DEFAULT_POOL_SIZE = 10;

/** Returns a pool that has connected once. */
export async function connectDatabase(databaseUrl: string, poolSize = DEFAULT_POOL_SIZE): Promise<Pool> {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A dropped connection rejects its query and leaves the pool. Without a listener, it also ends the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    throw new StartupError(
      `Cannot connect to PostgreSQL (${describeCause(error)}). Start it, or set DATABASE_URL to postgres://user:password@host:5432/database.`,
    );
  }
  return pool;
}

export async function migrateDatabase(pool: Pool): Promise<void> {
  const client = await pool.connect();
  try {
    // Replicas that start together wait here, so each migration runs once.
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } catch (error) {
    // The message of Drizzle's error is the whole statement.
    const cause = error instanceof DrizzleQueryError ? error.cause : error;
    throw new StartupError(
      `Cannot migrate the database (${describeCause(cause)}). The role in DATABASE_URL must be able to create schemas and tables.`,
    );
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
