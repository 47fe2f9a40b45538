import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {endpoints} from '@porchnote/contracts';
import {expect, test} from 'vitest';
import {publishDeletionJob} from '../../../server/src/features/users/publishDeletionJob';
import {createClient} from '../../support/fixtures';
import {runQueuedJobs} from '../../support/queuedJobs';
import {connectSocket} from '../../support/socketClient';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();

function runDeleteCommand(email) {
  const {DATABASE_URL, MEDIA_DIRECTORY, PUBLIC_URL} = server.context.config;
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'server/src/deleteAccount.ts', email],
    {env: {DATABASE_URL, MEDIA_DIRECTORY, PUBLIC_URL}},
  );
}

test('the delete-account command deletes the account of an email as it was typed', async () => {
  const client = await createClient(server, {email: 'carl@example.com'});

  await runDeleteCommand(' Carl@Example.com');

  expect(await client.sendRequest(endpoints.getCurrentUser)).toMatchObject({
    status: 401,
  });
});

test("the delete-account command disconnects the user's socket on the running server", async () => {
  const client = await createClient(server, {email: 'dana@example.com'});
  const socket = await connectSocket(server, client);

  await runDeleteCommand('dana@example.com');
  await runQueuedJobs(server, publishDeletionJob);

  await expect.poll(() => socket.connected).toBe(false);
});
