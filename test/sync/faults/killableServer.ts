import {startServerProcess} from '../../support/serverProgram';

/** Starts a server process whose `restart` kills it and starts another on the same port. */
export async function startKillableServer(testServer) {
  let serverProcess = await startServerProcess(testServer);
  const {url, database} = serverProcess;
  return {
    url,
    database,
    async restart() {
      await serverProcess.sendSignal('SIGKILL');
      serverProcess = await startServerProcess(testServer, {
        PORT: new URL(url).port,
      });
    },
  };
}
