import {
  drizzle,
  type NodePgDatabase,
  type NodePgQueryResultHKT,
} from 'drizzle-orm/node-postgres';
import type {PgDatabase} from 'drizzle-orm/pg-core';
import pg from 'pg';
import {StartupError} from '../errors';

const CONNECTION_TIMEOUT_MS = 10_000;

export type Database = NodePgDatabase & {$client: pg.Pool};
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** The database or a transaction. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

// pg emits a dropped connection as an `error` event, which ends the process unless it has a listener.
// The affected query rejects too, and the pool replaces the connection.
function ignoreConnectionError(): void {}

export async function connectDatabase(databaseUrl: string): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Prepared statements live as long as their connection.
    idleTimeoutMillis: 0,
    keepAlive: true,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', client => client.on('error', ignoreConnectionError));

  await pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot connect to the database in DATABASE_URL: ${error.message || error.code}.`,
    );
  });
  const database = drizzle({client: pool, casing: 'snake_case'});
  // Drizzle never releases a connection whose BEGIN fails, so dropped connections would exhaust the pool.
  database.transaction = async (...parameters) => {
    const client = await pool.connect();
    return drizzle({client, casing: 'snake_case'})
      .transaction(...parameters)
      .finally(() => client.release());
  };
  return database;
}
