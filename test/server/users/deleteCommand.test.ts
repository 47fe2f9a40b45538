import {endpoints} from '@porchnote/contracts';
import {expect, test} from 'vitest';
import {publishDeletionJob} from '../../../server/src/features/users/publishDeletionJob';
import {createClient} from '../../support/fixtures';
import {runQueuedJobs} from '../../support/queuedJobs';
import {runServerProgram} from '../../support/serverProgram';
import {connectSocket} from '../../support/socketClient';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();

async function runDeleteCommand(email) {
  const result = await runServerProgram(server, 'deleteAccount', {
    programArguments: [email],
  });
  expect(result).toMatchObject({exitCode: 0, stderr: ''});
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
