import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';

/** Runs the production entry point on the database of `testServer`, in a process that can be killed and restarted. */
export async function startKillableServer({database, context}) {
  const {DATABASE_URL, MEDIA_DIRECTORY, PUBLIC_URL} = context.config;
  let child;

  async function startProcess(port) {
    child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
      env: {DATABASE_URL, MEDIA_DIRECTORY, PUBLIC_URL, PORT: port},
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const [line] = await once(createInterface(child.stdout), 'line');
    return /listening at (http:[^"]+)/.exec(line)[1];
  }

  async function kill() {
    child.kill('SIGKILL');
    await once(child, 'close');
  }

  const url = await startProcess('0');
  return {
    url,
    database,
    kill,
    restart: () => kill().then(() => startProcess(new URL(url).port)),
  };
}
