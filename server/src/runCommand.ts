import type {Config} from './config';
import type {ServerContext} from './context';
import {connectDatabase} from './database/connection';
import {createIntegrations} from './integrations';
import {migrateDatabase} from './migrate';
import {buildServer} from './server';

/**
 * Runs an operator's command with a server that never listens. It has no connected phones,
 * so its events and pushes reach nobody: phones read the stored result from the running server.
 */
export async function runCommand(
  config: Config,
  command: (context: ServerContext) => Promise<void>,
): Promise<void> {
  const database = await connectDatabase(config.DATABASE_URL);
  await migrateDatabase(database);
  const {context} = await buildServer({
    config,
    database,
    integrations: createIntegrations(config),
  });
  await command(context);
  await database.$client.end();
}
