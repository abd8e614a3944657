import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type { Pool, PoolClient } from 'pg';

/** The pool or an open transaction: every query function accepts both. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export function createDatabase(client: Pool | PoolClient): Database {
  return drizzle({ client, casing: 'snake_case' });
}

/**
 * `operation` must use only `transaction`: waiting for a second connection can exhaust the pool.
 * The connection is checked out here because Drizzle never releases one whose BEGIN failed.
 */
export async function runTransaction<Result>(
  pool: Pool,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    return await createDatabase(client).transaction(operation);
  } finally {
    client.release();
  }
}

/** For statements that always return a row, such as an insert. */
export function getFirstRow<Row>([row]: Row[]): Row {
  if (row === undefined) {
    throw new Error('the statement returned 0 rows, expected 1');
  }
  return row;
}
