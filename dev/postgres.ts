import {randomBytes} from 'node:crypto';
import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import pg from 'pg';
import {StartupError} from '../server/src/errors';

// Debian and Ubuntu admit the operating system's user without a password only on this socket.
const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';

function getAdminUrl(): string {
  const host = existsSync(`${LINUX_SOCKET_DIRECTORY}/.s.PGSQL.5432`)
    ? encodeURIComponent(LINUX_SOCKET_DIRECTORY)
    : '127.0.0.1';
  return (
    process.env.DATABASE_URL ||
    `postgres://${encodeURIComponent(userInfo().username)}@${host}/postgres`
  );
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getAdminUrl());
  url.pathname = databaseName;
  return url.href;
}

async function runAdminQuery(
  text: string,
  values?: string[],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: getAdminUrl(),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot connect to PostgreSQL (${error.message || error.code}): start it, or set DATABASE_URL to a role that can create databases, such as postgres://user:password@127.0.0.1:5432/postgres.`,
    );
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

async function createDatabase(databaseName: string): Promise<string> {
  await runAdminQuery(`create database ${pg.escapeIdentifier(databaseName)}`);
  return getDatabaseUrl(databaseName);
}

async function dropDatabase(databaseName: string): Promise<void> {
  await runAdminQuery(
    `drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`,
  );
}

/**
 * Creates the database if it does not exist, and returns its URL. It gets its name only
 * after `seedDatabase` has finished and disconnected, so an interrupted seed starts over.
 */
export async function ensureDatabase(
  databaseName: string,
  seedDatabase: (databaseUrl: string) => Promise<void>,
): Promise<string> {
  const {rowCount} = await runAdminQuery(
    'select from pg_database where datname = $1',
    [databaseName],
  );
  if (rowCount === 0) {
    const stagingName = `${databaseName}_staging`;
    await dropDatabase(stagingName);
    await seedDatabase(await createDatabase(stagingName));
    await runAdminQuery(
      `alter database ${pg.escapeIdentifier(stagingName)} rename to ${pg.escapeIdentifier(databaseName)}`,
    );
  }
  return getDatabaseUrl(databaseName);
}

interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `porchnote_tmp_${randomBytes(6).toString('hex')}`;
  return {
    url: await createDatabase(databaseName),
    drop: () => dropDatabase(databaseName),
  };
}
