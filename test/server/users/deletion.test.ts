import {endpoints} from '@porchnote/contracts';
import {eq, getTableName} from 'drizzle-orm';
import {beforeEach, describe, expect, test} from 'vitest';
import {
  activityEvents,
  contacts,
  notifications,
  reactions,
  savedSearches,
  users,
} from '../../../server/src/database/schema';
import {
  getCollaboration,
  listItems,
  listNotifications,
  postItem,
} from '../../support/boardActions';
import {
  createBoard,
  createListing,
  createSession,
} from '../../support/fixtures';
import {downloadMedia, postMedia} from '../../support/mediaActions';
import {connectSocket} from '../../support/socketClient';
import {startTestServer} from '../../support/testServer';
import {hasValidSession, signUpUser} from '../auth/helpers';
import {addContact, requestContactUpdate} from '../contacts/helpers';
import {createInvite, lookUpInvite} from '../invites/helpers';
import {addVoiceNote, hasMediaFile} from '../voiceNotes/helpers';

const ERASED_PROFILE = {name: 'Deleted account', email: null, phone: null};

const server = await startTestServer();
let board, agent, client;

beforeEach(async () => {
  board = await createBoard(server);
  ({agent, client} = board);
});

function deleteAccount(user) {
  return user.callEndpoint(endpoints.deleteCurrentUser);
}

function selectRows(column, value) {
  return server.database.select().from(column.table).where(eq(column, value));
}

describe('deleting an account', () => {
  test('erases the credentials and personal fields', async () => {
    const user = await signUpUser(server, {phone: '206 555 0142'});

    await deleteAccount(user);

    expect(await selectRows(users.id, user.id)).toMatchObject([
      {...ERASED_PROFILE, passwordHash: null},
    ]);
  });

  test("ends another device's session and socket", async () => {
    const tablet = await createSession(server, agent);
    const socket = await connectSocket(server, tablet);

    await deleteAccount(agent);

    expect(await hasValidSession(tablet)).toBe(false);
    await expect.poll(() => socket.connected).toBe(false);
  });

  test("keeps the other member's history", async () => {
    const item = await postItem(agent, board);

    await deleteAccount(agent);

    expect((await listItems(client, board)).items).toEqual([item]);
  });

  test('keeps a file that was posted to a board', async () => {
    const {mediaKey} = await postMedia(agent, board);

    await deleteAccount(agent);

    expect((await downloadMedia(server, client, mediaKey)).status).toBe(200);
  });

  test("marks the other member's collaboration", async () => {
    await deleteAccount(client);

    const {otherMember} = await getCollaboration(agent, board);
    expect(otherMember.isAccountDeleted).toBe(true);
  });

  test("erases the name from the other member's notifications", async () => {
    await postItem(client, board);

    await deleteAccount(client);

    expect(await listNotifications(agent)).toMatchObject([
      {title: ERASED_PROFILE.name},
    ]);
  });

  test("deletes a private search and keeps the board's copy", async () => {
    const search = await agent.callEndpoint(endpoints.createSavedSearch, {
      body: {name: 'Ballard', filters: {}, alertsOn: false},
    });
    const item = await postItem(agent, board, {
      kind: 'search',
      savedSearchId: search.id,
    });

    await deleteAccount(agent);

    expect(await selectRows(savedSearches.ownerId, agent.id)).toMatchObject([
      {id: item.savedSearchId},
    ]);
  });
});

describe("deleting an agent's account", () => {
  test("leaves only an empty row for each board's contact", async () => {
    await addContact(agent);
    await requestContactUpdate(agent, board.contactId, {
      tags: ['VIP'],
      preferences: {budget: '$1M'},
    });

    await deleteAccount(agent);

    expect(await selectRows(contacts.agentId, agent.id)).toEqual([
      expect.objectContaining({...ERASED_PROFILE, tags: [], preferences: {}}),
    ]);
  });

  test('removes the audio of voice notes', async () => {
    const {audioKey} = await addVoiceNote(agent, board.contactId);

    await deleteAccount(agent);

    expect(hasMediaFile(server, audioKey)).toBe(false);
  });

  test('revokes a pending invite whose board has items', async () => {
    const invite = await createInvite(server);
    await postMedia(invite.agent, {
      params: {collaborationId: invite.collaboration.id},
    });

    await deleteAccount(invite.agent);

    expect((await lookUpInvite(server, invite.inviteToken)).status).toBe(410);
  });
});

describe("deleting a client's account", () => {
  test.each(
    [reactions, activityEvents, notifications].map(table => [
      getTableName(table),
      table,
    ]),
  )('deletes their rows in %s', async (_tableName, table) => {
    await postItem(agent, board);
    await client.callEndpoint(endpoints.setReaction, {
      params: {listingId: (await createListing(server)).id},
      body: {value: 'like', source: 'feed'},
    });
    expect(await selectRows(table.userId, client.id)).toHaveLength(1);

    await deleteAccount(client);

    expect(await selectRows(table.userId, client.id)).toEqual([]);
  });

  test("deletes the agent's notification of their join", async () => {
    const invite = await createInvite(server);
    await client.callEndpoint(endpoints.joinInvite, {
      params: {inviteToken: invite.inviteToken},
    });

    await deleteAccount(client);

    expect(await listNotifications(invite.agent)).toEqual([]);
  });

  test("keeps the agent's contact", async () => {
    await deleteAccount(client);

    expect(await selectRows(contacts.id, board.contactId)).toMatchObject([
      {name: client.name},
    ]);
  });
});
