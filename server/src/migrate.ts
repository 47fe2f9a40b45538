import {fileURLToPath} from 'node:url';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {runMigrations} from 'graphile-worker';
import type {Database} from './database/connection';

// This file is one directory below server/, both in src/ and when built into dist/.
const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../migrations', import.meta.url),
);

/** Applies the pending migrations of the application's schema and the job runner's. */
export async function migrateDatabase(database: Database): Promise<void> {
  await migrate(database, {migrationsFolder: MIGRATIONS_DIRECTORY});
  await runMigrations({pgPool: database.$client});
}
