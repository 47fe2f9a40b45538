import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';
import closeWithGrace from 'close-with-grace';
import {StartupError} from '../server/src/errors';
import {runProgram} from '../server/src/runProgram';
import type {Backend} from './backend';
import {startBundlers} from './bundlers';
import {printInstructions, printSentMessages} from './consoleOutput';
import {DEV_PORTS, formatLoopbackUrl, isPortListening} from './ports';
import {ensureDatabase} from './postgres';
import {seedDatabase} from './seed';
import {generateMatchingListing} from './seed/matchingListing';

const DATABASE_NAME = 'porchnote_dev';
const MEDIA_DIRECTORY = fileURLToPath(
  new URL('../.data/media', import.meta.url),
);
const PREVIEW_URL = formatLoopbackUrl(DEV_PORTS.preview);
const INITIAL_PARENT_PID = process.ppid;
const PARENT_POLL_INTERVAL_MS = 500;

async function assertPortsFree(): Promise<void> {
  for (const port of Object.values(DEV_PORTS)) {
    if (await isPortListening(port)) {
      throw new StartupError(
        `Port ${port} is in use: stop the program that listens on it, which may be another "npm run dev".`,
      );
    }
  }
}

async function startDevBackend(databaseUrl: string): Promise<Backend> {
  // The OpenID provider prints a warning on import, which would obscure a start-up error.
  const {startBackend} = await import('./backend');
  return startBackend({
    databaseUrl,
    mediaDirectory: MEDIA_DIRECTORY,
    publicUrl: formatLoopbackUrl(DEV_PORTS.api),
    previewUrl: PREVIEW_URL,
    ports: DEV_PORTS,
  });
}

async function seedDevDatabase(databaseUrl: string): Promise<void> {
  console.log(`Creating and seeding the database ${DATABASE_NAME}…`);
  const backend = await startDevBackend(databaseUrl);
  await seedDatabase(backend);
  await backend.stop();
}

async function publishListing(backend: Backend): Promise<void> {
  const record = generateMatchingListing(
    formatLoopbackUrl(DEV_PORTS.listingFeed),
  );
  await backend.publishListing(record);
  console.log(`Published and synced ${record.UnparsedAddress}.`);
}

/** npm passes SIGTERM only to its shell, which can exit without passing it on. */
function watchParentProcess(onExit: () => void): void {
  const timer = setInterval(() => {
    if (process.ppid !== INITIAL_PARENT_PID) {
      clearInterval(timer);
      onExit();
    }
  }, PARENT_POLL_INTERVAL_MS);
}

await runProgram(async () => {
  await assertPortsFree();
  const backend = await startDevBackend(
    await ensureDatabase(DATABASE_NAME, seedDevDatabase),
  );
  const {close} = closeWithGrace(async ({err}) => {
    if (err) {
      console.error(err);
    }
    await backend.stop();
  });
  watchParentProcess(close);
  printSentMessages(backend.senders, PREVIEW_URL);
  await startBundlers();

  createInterface({input: process.stdin}).on('line', () =>
    publishListing(backend).catch(console.error),
  );
  printInstructions({
    Preview: PREVIEW_URL,
    API: backend.url,
    'Listing feed': backend.listingFeed.url,
    'OpenID provider': formatLoopbackUrl(DEV_PORTS.identityProvider),
    Metro: formatLoopbackUrl(DEV_PORTS.metro),
  });
});
