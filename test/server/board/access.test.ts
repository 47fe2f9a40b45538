import {endpoints} from '@porchnote/contracts';
import {describe, expect, test} from 'vitest';
import {
  deleteBoard,
  getItemParams,
  postItem,
  sendItem,
} from '../../support/boardActions';
import {createBoard} from '../../support/fixtures';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();
const board = await createBoard(server);
const item = await postItem(board.agent, board);
const otherBoard = await createBoard(server, {client: board.client});
const deletedBoard = await createBoard(server);
const deletedBoardItem = await postItem(deletedBoard.agent, deletedBoard);
await deleteBoard(deletedBoard);

function findEndpointNames(parameter) {
  return Object.keys(endpoints).filter(name =>
    endpoints[name].url.includes(parameter),
  );
}

/** The body is valid for every board route. */
async function getStatus(user, endpointName, targetItem) {
  const endpoint = endpoints[endpointName];
  const body = {
    id: targetItem.id,
    kind: 'message',
    text: 'Changed',
    isMuted: true,
    lastReadSequenceNumber: 1,
  };
  const {status} = await user.sendRequest(endpoint, {
    params: getItemParams(targetItem),
    querystring: {afterRevision: 0, itemIds: [targetItem.id]},
    body: endpoint.schema.body && body,
  });
  return status;
}

describe.each(findEndpointNames(':collaborationId'))('%s', endpointName => {
  test('a non-member gets 404', async () => {
    expect(await getStatus(otherBoard.agent, endpointName, item)).toBe(404);
  });

  test('a member of a deleted board gets 404', async () => {
    expect(
      await getStatus(deletedBoard.agent, endpointName, deletedBoardItem),
    ).toBe(404);
  });
});

test.each(findEndpointNames(':itemId'))(
  "%s does not reach another board's item through an own board",
  async endpointName => {
    const targetItem = {id: item.id, collaborationId: otherBoard.id};

    expect(await getStatus(otherBoard.agent, endpointName, targetItem)).toBe(
      404,
    );
  },
);

test('a non-member cannot search a board', async () => {
  const {status} = await otherBoard.agent.sendRequest(
    endpoints.listBoardItems,
    {params: board.params, querystring: {query: 'hello'}},
  );

  expect(status).toBe(404);
});

test.each(['message', 'note'])(
  'a non-member cannot post a new %s',
  async kind => {
    const {status} = await sendItem(otherBoard.agent, board, {
      kind,
      text: 'Hello',
    });

    expect(status).toBe(404);
  },
);
