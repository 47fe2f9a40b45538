import closeWithGrace from 'close-with-grace';
import {readConfig} from './config';
import {createIntegrations} from './integrations';
import {runProgram} from './runProgram';
import {startServer} from './startServer';

const SHUTDOWN_TIMEOUT_MS = 25_000;

await runProgram(async () => {
  const config = readConfig(process.env);
  const server = await startServer(config, createIntegrations(config));

  closeWithGrace({delay: SHUTDOWN_TIMEOUT_MS}, async ({err}) => {
    if (err) {
      server.context.logger.fatal({err}, 'Uncaught error');
    }
    await server.stop();
  });
  await server.jobRunnerExit;
});
