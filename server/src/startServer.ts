import type {Config} from './config';
import type {ServerContext} from './context';
import {connectDatabase} from './database/connection';
import {StartupError} from './errors';
import type {Integrations} from './integrations';
import {startJobRunner} from './jobs/jobRunner';
import {migrateDatabase} from './migrate';
import {buildServer} from './server';

// After a restart, every phone connects at once. The operating system lowers this to its own maximum.
const LISTEN_BACKLOG = 65_535;

interface RunningServer {
  url: string;
  context: ServerContext;
  /** Rejects if the job runner gives up, as it does after a long database outage. */
  jobRunnerExit: Promise<void>;
  /** Finishes running requests and jobs, then closes the database connections. */
  stop(): Promise<void>;
}

/** Applies migrations, listens and runs jobs. */
export async function startServer(
  config: Config,
  integrations: Integrations,
): Promise<RunningServer> {
  const database = await connectDatabase(config.DATABASE_URL);
  await migrateDatabase(database);
  const {server, context} = await buildServer({config, database, integrations});
  await server.ready();
  const url = await server
    .listen({host: config.HOST, port: config.PORT, backlog: LISTEN_BACKLOG})
    .catch((error: Error) => {
      throw new StartupError(
        `Cannot listen on HOST ${config.HOST} and PORT ${config.PORT}: ${error.message}.`,
      );
    });
  const jobRunner = await startJobRunner(context);

  return {
    url,
    context,
    jobRunnerExit: jobRunner.promise,
    async stop() {
      await Promise.all([server.close(), jobRunner.stop()]);
      await database.$client.end();
    },
  };
}
