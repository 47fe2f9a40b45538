import {endpoints} from '@porchnote/contracts';
import {describe, expect, test} from 'vitest';
import {
  collaborations,
  contacts,
  NOW,
  users,
} from '../../../server/src/database/schema';
import {
  deleteItem,
  getCollaboration,
  muteBoard,
  postItem,
  postMessages,
} from '../../support/boardActions';
import {
  createAgent,
  createBoard,
  createInvitedBoard,
  updateRow,
} from '../../support/fixtures';
import {PUBLIC_URL, startTestServer} from '../../support/testServer';

const server = await startTestServer();

function listCollaborations(user, querystring = {}) {
  return user.callEndpoint(endpoints.listCollaborations, {querystring});
}

/** Returns an agent with one board for each year of last activity. */
async function createAgentWithBoards(years) {
  const agent = await createAgent(server);
  const boards = [];
  for (const year of years) {
    const board = await createBoard(server, {agent});
    await updateRow(server, collaborations, board.id, {
      lastActivityAt: `${year}-01-01T00:00:00Z`,
    });
    boards.push(board);
  }
  return {agent, boards};
}

function getIds(rows) {
  return rows.map(({id}) => id);
}

describe('the list', () => {
  test("a user without boards gets none of another user's", async () => {
    await createBoard(server);

    expect(await listCollaborations(await createAgent(server))).toEqual({
      collaborations: [],
      nextCursor: null,
      totalUnreadCount: 0,
    });
  });

  test('a new item moves its board to the top', async () => {
    const {agent, boards} = await createAgentWithBoards([2020, 2021, 2022]);

    await postItem(agent, boards[0]);

    expect(getIds((await listCollaborations(agent)).collaborations)).toEqual(
      getIds([boards[0], boards[2], boards[1]]),
    );
  });

  test('pages hold each board once when their times are equal', async () => {
    const {agent, boards} = await createAgentWithBoards([2020, 2020, 2020]);

    const firstPage = await listCollaborations(agent, {limit: 2});
    const lastPage = await listCollaborations(agent, {
      limit: 2,
      cursor: firstPage.nextCursor,
    });

    expect(
      getIds([...firstPage.collaborations, ...lastPage.collaborations]).sort(),
    ).toEqual(getIds(boards).sort());
    expect(lastPage.nextCursor).toBeNull();
  });

  test('totalUnreadCount covers the boards of every page', async () => {
    const {agent, boards} = await createAgentWithBoards([2020, 2021]);
    await Promise.all(
      boards.map(board => postMessages(board.client, board, ['1', '2'])),
    );

    expect((await listCollaborations(agent, {limit: 1})).totalUnreadCount).toBe(
      4,
    );
  });
});

describe('a row', () => {
  test('lastItem is the newest undeleted item', async () => {
    const board = await createBoard(server);
    const items = await postMessages(board.agent, board, ['1', '2', '3']);

    await deleteItem(board.agent, items[2]);

    expect((await getCollaboration(board.client, board)).lastItem).toEqual(
      items[1],
    );
  });

  test('an invited board shows the contact and the invite link', async () => {
    const contact = {name: 'Ivy Lee', phone: '+12065550142'};
    const board = await createInvitedBoard(
      server,
      await createAgent(server),
      contact,
    );

    expect(await getCollaboration(board.agent, board)).toMatchObject({
      memberState: 'invited',
      inviteUrl: `${PUBLIC_URL}/invite/${board.inviteToken}`,
      otherMember: contact,
    });
  });

  test('a joined board has no invite link', async () => {
    const board = await createBoard(server);

    expect((await getCollaboration(board.agent, board)).inviteUrl).toBeNull();
  });

  test("the client sees the agent and none of the agent's contact fields", async () => {
    const board = await createBoard(server);
    await updateRow(server, contacts, board.contactId, {
      name: 'Carl (slow payer)',
      phone: '+12065550142',
    });

    expect(
      (await getCollaboration(board.client, board)).otherMember,
    ).toMatchObject({name: 'Ann Agent', phone: null});
  });

  test("the agent gets the contact's phone when the client has given none", async () => {
    const board = await createBoard(server);
    await updateRow(server, contacts, board.contactId, {phone: '+12065550142'});

    expect((await getCollaboration(board.agent, board)).otherMember.phone).toBe(
      '+12065550142',
    );
  });

  test("the other member's deleted account is flagged", async () => {
    const board = await createBoard(server);
    await updateRow(server, users, board.client.id, {deletedAt: NOW});

    expect(
      (await getCollaboration(board.agent, board)).otherMember.isAccountDeleted,
    ).toBe(true);
  });

  test('muting applies to one member only', async () => {
    const board = await createBoard(server);

    await muteBoard(board.client, board);

    expect([
      await getCollaboration(board.client, board),
      await getCollaboration(board.agent, board),
    ]).toMatchObject([{isMuted: true}, {isMuted: false}]);
  });
});
