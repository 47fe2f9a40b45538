import {endpoints} from '@porchnote/contracts';
import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {activityEvents} from '../../../server/src/database/schema';
import {createBoard, createListing} from '../../support/fixtures';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();
const listing = await createListing(server);

function sendActivity(client, type, listingId = listing.id) {
  return client.sendRequest(endpoints.recordListingActivity, {
    params: {listingId},
    body: {type},
    headers: {'X-Platform': 'ios'},
  });
}

function selectEvents(client) {
  return server.database
    .select()
    .from(activityEvents)
    .where(eq(activityEvents.userId, client.id));
}

test.each(['view', 'share'])(
  "a %s is recorded for the client's contact with its platform",
  async type => {
    const {client, contactId} = await createBoard(server);

    await sendActivity(client, type);

    expect(await selectEvents(client)).toMatchObject([
      {type, contactId, platform: 'ios', listingId: listing.id},
    ]);
  },
);

test('a share that names none of several boards is not recorded', async () => {
  const {client} = await createBoard(server);
  await createBoard(server, {client});

  await sendActivity(client, 'share');

  expect(await selectEvents(client)).toEqual([]);
});

test('activity for an unknown listing answers 404', async () => {
  const {client} = await createBoard(server);

  expect((await sendActivity(client, 'view', 'unknown')).status).toBe(404);
});
