import {expect, test} from 'vitest';
import {listings} from '../../../server/src/database/schema';
import {
  createResoRecord,
  startServerWithResoStub,
} from '../../support/resoStub';
import {runServerProgram} from '../../support/serverProgram';

const {server, stub} = await startServerWithResoStub();

function runSyncCommand(variables) {
  return runServerProgram(server, 'syncListings', {variables});
}

test('the command imports the listings, prints its progress and exits', async () => {
  stub.records = [
    createResoRecord(),
    createResoRecord(),
    createResoRecord({ListPrice: null}),
  ];

  const result = await runSyncCommand();

  expect(result).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('Records read: 3, skipped as invalid: 1'),
  });
  expect(await server.database.$count(listings)).toBe(2);
});

test('without LISTING_FEED_URL the command prints one sentence and exits with 1', async () => {
  expect(await runSyncCommand({LISTING_FEED_URL: ''})).toMatchObject({
    exitCode: 1,
    stderr: 'Environment variable LISTING_FEED_URL is not set.\n',
  });
});

test('on a refused token the command prints one sentence and exits with 1', async () => {
  stub.pageHandlers[1] = response => response.writeHead(401).end();

  expect(await runSyncCommand()).toMatchObject({
    exitCode: 1,
    stderr:
      'LISTING_FEED_URL answered with status 401; check LISTING_FEED_TOKEN.\n',
  });
});
