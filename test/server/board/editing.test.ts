import {endpoints} from '@porchnote/contracts';
import {describe, expect, test} from 'vitest';
import {
  deleteItem,
  editItem,
  getItemParams,
  insertFeedback,
  listItems,
  postItem,
  postMessages,
  sendItem,
} from '../../support/boardActions';
import {createBoard} from '../../support/fixtures';
import {postMedia} from '../../support/mediaActions';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();

async function createBoardWithItem() {
  const board = await createBoard(server);
  const item = await postItem(board.agent, board, {text: 'Lockbox code'});
  return {...board, item};
}

describe('editing', () => {
  test('an edit takes the next revision and keeps the position', async () => {
    const {agent, item} = await createBoardWithItem();

    expect((await editItem(agent, item, 'New')).body).toEqual({
      ...item,
      text: 'New',
      revision: 2,
      editedAt: expect.any(String),
    });
  });

  test('a repeated edit takes no revision', async () => {
    const {agent, item} = await createBoardWithItem();
    const firstResponse = await editItem(agent, item, 'New');

    expect(await editItem(agent, item, 'New')).toEqual(firstResponse);
  });

  test('editing a deleted item changes nothing', async () => {
    const {agent, item} = await createBoardWithItem();
    const deletion = await deleteItem(agent, item);

    expect(await editItem(agent, item, 'New')).toEqual(deletion);
  });

  test('the other member gets 403', async () => {
    const {client, item} = await createBoardWithItem();

    expect((await editItem(client, item, 'New')).status).toBe(403);
  });

  test('a message cannot become blank', async () => {
    const {agent, item} = await createBoardWithItem();

    expect((await editItem(agent, item, ' ')).body.fieldErrors).toEqual({
      text: 'required',
    });
  });

  test('a blank caption is stored as null', async () => {
    const board = await createBoard(server);
    const item = await postMedia(board.agent, board);
    await editItem(board.agent, item, 'Caption');

    expect((await editItem(board.agent, item, ' ')).body.text).toBeNull();
  });

  test('a feedback item cannot be edited', async () => {
    const board = await createBoard(server);
    const {item} = await insertFeedback(server, board, 'listing', 'like');

    expect((await editItem(board.client, item, 'New')).status).toBe(400);
  });
});

describe('deleting', () => {
  test('a deletion erases the content and keeps the position', async () => {
    const board = await createBoard(server);
    const item = await postMedia(board.agent, board);

    expect((await deleteItem(board.agent, item)).body).toEqual({
      ...item,
      mediaKey: null,
      mediaMime: null,
      media: null,
      revision: 2,
      deletedAt: expect.any(String),
    });
  });

  test('a repeated deletion takes no revision', async () => {
    const {agent, item} = await createBoardWithItem();
    const firstResponse = await deleteItem(agent, item);

    expect(await deleteItem(agent, item)).toEqual(firstResponse);
  });

  test('the other member gets 403', async () => {
    const {client, item} = await createBoardWithItem();

    expect((await deleteItem(client, item)).status).toBe(403);
  });

  test.each([
    'getBoardItem',
    'listBoardItems',
    'listBoardChanges',
    'listCollaborations',
    'listNotifications',
  ])('%s holds no deleted text', async endpointName => {
    const {agent, client, item} = await createBoardWithItem();
    await deleteItem(agent, item);

    const body = await client.callEndpoint(endpoints[endpointName], {
      params: getItemParams(item),
      querystring: {afterRevision: 0},
    });

    expect(JSON.stringify(body)).not.toContain('Lockbox');
  });
});

describe('concurrency', () => {
  test('concurrent sends, edits and deletions take consecutive revisions', async () => {
    const board = await createBoard(server);
    const items = await postMessages(board.agent, board, Array(10).fill('Old'));

    const responses = await Promise.all(
      items.flatMap((item, index) => [
        sendItem(board.client, board),
        index % 2
          ? editItem(board.agent, item, 'New')
          : deleteItem(board.agent, item),
      ]),
    );

    expect(responses.map(({body}) => body.revision).sort()).toEqual(
      Array.from({length: 20}, (_value, index) => index + 11),
    );
  });

  test('of concurrent edits, the one with the highest revision is stored', async () => {
    const board = await createBoardWithItem();

    const responses = await Promise.all(
      ['a', 'b', 'c'].map(text => editItem(board.agent, board.item, text)),
    );

    const lastEdit = responses.find(({body}) => body.revision === 4);
    expect((await listItems(board.client, board)).items).toEqual([
      lastEdit.body,
    ]);
  });
});
