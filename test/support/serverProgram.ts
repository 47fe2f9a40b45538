import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {afterAll, vi} from 'vitest';

const START_TIMEOUT_MS = 25_000;

const children = [];
afterAll(() => children.forEach(child => child.kill('SIGKILL')));

/** Spawns the production entry point `server/src/<programName>.ts` with the database, media and listing feed of `testServer`. */
function spawnProgram(
  testServer,
  programName,
  {variables, programArguments = []} = {},
) {
  const {DATABASE_URL, LISTING_FEED_URL, MEDIA_DIRECTORY, PUBLIC_URL} =
    testServer.context.config;
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', `server/src/${programName}.ts`, ...programArguments],
    {
      env: {
        DATABASE_URL,
        LISTING_FEED_URL,
        MEDIA_DIRECTORY,
        PUBLIC_URL,
        PORT: '0',
        ...variables,
      },
    },
  );
  children.push(child);
  const output = {stdout: '', stderr: ''};
  child.stdout.on('data', data => (output.stdout += data));
  child.stderr.on('data', data => (output.stderr += data));
  const exit = once(child, 'close').then(([exitCode]) => ({
    exitCode,
    ...output,
  }));
  return {child, output, exit};
}

/** Resolves `{exitCode, stdout, stderr}`. */
export function runServerProgram(testServer, programName, options) {
  return spawnProgram(testServer, programName, options).exit;
}

/** Resolves once the server listens. `sendSignal` resolves like `runServerProgram`. */
export async function startServerProcess(testServer, variables) {
  const {child, output, exit} = spawnProgram(testServer, 'main', {variables});
  child.stderr.pipe(process.stderr);
  const url = await vi.waitUntil(
    () => /listening at (http:[^"]+)/.exec(output.stdout)?.[1],
    START_TIMEOUT_MS,
  );
  function sendSignal(signal) {
    child.kill(signal);
    return exit;
  }
  return {url, database: testServer.database, sendSignal};
}
