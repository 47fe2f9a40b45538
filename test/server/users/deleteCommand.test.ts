import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {endpoints} from '@porchnote/contracts';
import {expect, test} from 'vitest';
import {createClient} from '../../support/fixtures';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();

test('the delete-account command deletes the account of an email as it was typed', async () => {
  const client = await createClient(server, {email: 'carl@example.com'});
  const {DATABASE_URL, MEDIA_DIRECTORY, PUBLIC_URL} = server.context.config;

  await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'server/src/deleteAccount.ts', ' Carl@Example.com'],
    {env: {DATABASE_URL, MEDIA_DIRECTORY, PUBLIC_URL}},
  );

  expect(await client.sendRequest(endpoints.getCurrentUser)).toMatchObject({
    status: 401,
  });
});
