import {endpoints} from '@porchnote/contracts';
import {beforeEach, expect, test} from 'vitest';
import {createBoard, createListing} from '../../support/fixtures';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();
await Promise.all(['alder', 'birch'].map(id => createListing(server, {id})));

let client;
beforeEach(async () => {
  ({client} = await createBoard(server));
  await setReaction('birch', 'like');
  await setReaction('alder', 'dislike');
});

function setReaction(listingId, value) {
  return client.callEndpoint(endpoints.setReaction, {
    params: {listingId},
    body: {value, source: 'feed'},
  });
}

function listReactions(querystring) {
  return client.callEndpoint(endpoints.listReactions, {querystring});
}

test('a page holds the oldest changes and the revision of its last one', async () => {
  expect(await listReactions({limit: 1})).toEqual({
    reactions: [{listingId: 'birch', value: 'like'}],
    revision: 1,
    hasMore: true,
  });
});

test('afterRevision selects only later changes, including a clearing', async () => {
  await setReaction('birch', null);

  expect(await listReactions({afterRevision: 2})).toEqual({
    reactions: [{listingId: 'birch', value: null}],
    revision: 3,
    hasMore: false,
  });
});

test('an empty page keeps the revision', async () => {
  expect(await listReactions({afterRevision: 2})).toEqual({
    reactions: [],
    revision: 2,
    hasMore: false,
  });
});
