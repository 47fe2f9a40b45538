import {spawn} from 'node:child_process';
import {setTimeout} from 'node:timers/promises';
import {fileURLToPath} from 'node:url';
import {StartupError} from '../server/src/errors';
import {DEV_PORTS, isPortListening} from './ports';

const PORT_POLL_INTERVAL_MS = 200;

interface Bundler {
  name: string;
  port: number;
  directory: string;
  scriptPath: string;
  scriptArguments: string[];
}

// Paths are relative to the repository. npm and its shell would not pass a signal on to these scripts.
const BUNDLERS: Bundler[] = [
  {
    name: 'Metro',
    port: DEV_PORTS.metro,
    directory: 'mobile',
    scriptPath: 'node_modules/react-native/cli.js',
    scriptArguments: ['start', '--no-interactive', `--port=${DEV_PORTS.metro}`],
  },
  {
    name: 'Vite',
    port: DEV_PORTS.preview,
    directory: 'dev/preview',
    scriptPath: 'node_modules/vite/bin/vite.js',
    scriptArguments: [],
  },
];

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
}

async function startBundler({
  name,
  port,
  directory,
  scriptPath,
  scriptArguments,
}: Bundler): Promise<void> {
  const child = spawn(
    process.execPath,
    [resolvePath(scriptPath), ...scriptArguments],
    {
      cwd: resolvePath(directory),
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  process.once('exit', () => child.kill());
  while (!(await isPortListening(port))) {
    if (child.exitCode !== null) {
      throw new StartupError(`${name} exited with status ${child.exitCode}.`);
    }
    await setTimeout(PORT_POLL_INTERVAL_MS);
  }
}

/** Resolves once Metro and the preview listen. They run until this process exits. */
export async function startBundlers(): Promise<void> {
  await Promise.all(BUNDLERS.map(startBundler));
}
