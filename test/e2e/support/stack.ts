import {randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {preview} from 'vite';
import {createAccount, createJoinedBoard} from '../../../dev/apiActions';
import {startBackend} from '../../../dev/backend';
import {
  formatLoopbackUrl,
  LOOPBACK_HOST,
  findFreePort,
} from '../../../dev/ports';
import {createTemporaryDatabase} from '../../../dev/postgres';
import {createServerProxy} from '../../../dev/preview/viteConfig';

const LISTING_COUNT = 300;

function generateEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

function createAccountFactories(serverUrl) {
  function createAgent(fields = {}) {
    return createAccount(serverUrl, {
      role: 'agent',
      name: 'Ann Agent',
      email: generateEmail(),
      ...fields,
    });
  }

  function createClient(fields = {}) {
    return createAccount(serverUrl, {
      role: 'client',
      name: 'Carl Client',
      email: generateEmail(),
      ...fields,
    });
  }

  /** Returns a collaboration that the client has joined. A member that is not given is created. */
  async function createBoard(members = {}) {
    const agent = members.agent ?? (await createAgent());
    const client = members.client ?? (await createClient());
    return createJoinedBoard(agent, client);
  }

  return {createAgent, createClient, createBoard};
}

/** Starts the backend on a new database, and serves the built preview in front of it. */
export async function startStack({listingCount = LISTING_COUNT} = {}) {
  const database = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'porchnote-media-'));
  const previewPort = await findFreePort();
  const previewUrl = formatLoopbackUrl(previewPort);
  const backend = await startBackend({
    databaseUrl: database.url,
    mediaDirectory,
    publicUrl: previewUrl,
    previewUrl,
    ports: {api: 0, listingFeed: 0, identityProvider: 0},
    listingCount,
  });
  const previewServer = await preview({
    configFile: false,
    logLevel: 'silent',
    build: {outDir: process.env.PREVIEW_DIRECTORY},
    preview: {
      host: LOOPBACK_HOST,
      port: previewPort,
      strictPort: true,
      proxy: createServerProxy(backend.url),
    },
  });
  await backend.syncListings();

  return {
    ...backend,
    ...createAccountFactories(backend.url),
    previewUrl,
    database: backend.context.database,
    async stop() {
      await previewServer.close();
      await backend.stop();
      await database.drop();
      await rm(mediaDirectory, {recursive: true});
    },
  };
}
