import {endpoints} from '@porchnote/contracts';
import {beforeEach, describe, expect, test} from 'vitest';
import {savedSearches} from '../../../server/src/database/schema';
import {createAgent, createBoard, insertRow} from '../../support/fixtures';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();
const FIELDS = {name: 'Ballard', filters: {minBeds: 3}, alertsOn: true};

let board;
let boardCopy;
beforeEach(async () => {
  board = await createBoard(server);
  boardCopy = await insertRow(server, savedSearches, {
    ...FIELDS,
    name: 'Copy',
    ownerId: board.agent.id,
    collaborationId: board.id,
  });
});

function createSearch(user, fields = {}) {
  return user.callEndpoint(endpoints.createSavedSearch, {
    body: {...FIELDS, ...fields},
  });
}

async function listNames(user, querystring = {}) {
  const response = await user.callEndpoint(endpoints.listSavedSearches, {
    querystring,
  });
  return response.savedSearches.map(search => search.name).sort();
}

test('a created search is private and can be read back', async () => {
  const {id} = await createSearch(board.agent);

  const search = await board.agent.callEndpoint(endpoints.getSavedSearch, {
    params: {savedSearchId: id},
  });

  expect(search).toMatchObject({
    ...FIELDS,
    ownerId: board.agent.id,
    collaborationId: null,
  });
});

test.each([
  [{name: '  '}, {name: 'required'}],
  [{name: 'x'.repeat(61)}, {name: 'too_long'}],
  [
    {filters: {minPrice: 2, maxPrice: 1}},
    {'filters.maxPrice': 'max_below_min'},
  ],
])('%j is refused with the field error %j', async (fields, expectedErrors) => {
  const response = await board.agent.sendRequest(endpoints.createSavedSearch, {
    body: {...FIELDS, ...fields},
  });

  expect(response.body.fieldErrors).toEqual(expectedErrors);
});

describe('with a private search of each member', () => {
  beforeEach(async () => {
    await createSearch(board.agent, {name: 'Agent'});
    await createSearch(board.client, {name: 'Client'});
  });

  test("the agent's list holds their private searches", async () => {
    expect(await listNames(board.agent)).toEqual(['Agent']);
  });

  test("the client's list also holds their boards' searches", async () => {
    expect(await listNames(board.client)).toEqual(['Client', 'Copy']);
  });

  test("a board's list holds only its copies", async () => {
    expect(await listNames(board.agent, board.params)).toEqual(['Copy']);
  });
});

test("a non-member gets 404 for a board's list", async () => {
  const otherAgent = await createAgent(server);

  const response = await otherAgent.sendRequest(endpoints.listSavedSearches, {
    querystring: board.params,
  });

  expect(response.status).toBe(404);
});

test.each(['agent', 'client'])(
  "the %s can change one field of a board's copy",
  async role => {
    const search = await board[role].callEndpoint(endpoints.updateSavedSearch, {
      params: {savedSearchId: boardCopy.id},
      body: {name: 'Renamed'},
    });

    expect(search).toMatchObject({...FIELDS, name: 'Renamed'});
  },
);

test('a deleted search leaves the list', async () => {
  await board.client.callEndpoint(endpoints.deleteSavedSearch, {
    params: {savedSearchId: boardCopy.id},
  });

  expect(await listNames(board.client)).toEqual([]);
});

describe.each([
  ['getSavedSearch', undefined],
  ['updateSavedSearch', {name: 'Renamed'}],
  ['deleteSavedSearch', undefined],
])('%s', (endpointName, body) => {
  async function getStatus(user, savedSearchId) {
    return (
      await user.sendRequest(endpoints[endpointName], {
        params: {savedSearchId},
        body,
      })
    ).status;
  }

  test("answers 404 for the other member's private search", async () => {
    const {id} = await createSearch(board.client);

    expect(await getStatus(board.agent, id)).toBe(404);
  });

  test("answers 404 for a deleted board's copy, also to its owner", async () => {
    await board.agent.callEndpoint(endpoints.deleteCollaboration, {
      params: board.params,
    });

    expect(await getStatus(board.agent, boardCopy.id)).toBe(404);
  });
});

test.each([
  ['changed filters advance', {filters: {minBeds: 2}}, true],
  ['a rename with the same filters keeps', {...FIELDS, name: 'Renamed'}, false],
])('%s lastCheckedAt', async (_description, body, isAdvanceExpected) => {
  const lastCheckedAt = '2025-01-01T00:00:00.000Z';
  const {id} = await insertRow(server, savedSearches, {
    ...FIELDS,
    ownerId: board.client.id,
    lastCheckedAt,
  });

  const search = await board.client.callEndpoint(endpoints.updateSavedSearch, {
    params: {savedSearchId: id},
    body,
  });

  expect(search.lastCheckedAt > lastCheckedAt).toBe(isAdvanceExpected);
});
