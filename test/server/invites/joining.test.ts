import {randomUUID} from 'node:crypto';
import {endpoints} from '@porchnote/contracts';
import {beforeEach, expect, test} from 'vitest';
import {createClient} from '../../support/fixtures';
import {connectSocket} from '../../support/socketClient';
import {startTestServer} from '../../support/testServer';
import {getContact} from '../contacts/helpers';
import {createInvite, lookUpInvite, requestJoin, setInviteAge} from './helpers';

const server = await startTestServer();
let agent, contact, collaboration, inviteToken, client;

beforeEach(async () => {
  ({agent, contact, collaboration, inviteToken} = await createInvite(server));
  client = await createClient(server);
});

test('a client who has an account becomes the member', async () => {
  const {body} = await requestJoin(client, inviteToken);

  expect(body).toMatchObject({
    id: collaboration.id,
    memberState: 'member',
    clientUserId: client.id,
    joinedAt: expect.any(String),
    inviteUrl: null,
  });
});

test('joining links the contact to the user', async () => {
  await requestJoin(client, inviteToken);

  expect(await getContact(agent, contact.id)).toMatchObject({
    userId: client.id,
    collaboration: {id: collaboration.id, memberState: 'member'},
  });
});

test('joining pushes the agent', async () => {
  await agent.callEndpoint(endpoints.setPushToken, {
    body: {pushToken: 'agent-phone'},
  });

  await requestJoin(client, inviteToken);

  expect(server.senders.push.messages).toMatchObject([
    {
      pushToken: 'agent-phone',
      type: 'invite_joined',
      refId: collaboration.id,
      title: 'Carl Client joined',
    },
  ]);
});

test('joining emits collab:update to the agent', async () => {
  const socket = await connectSocket(server, agent);

  await requestJoin(client, inviteToken);

  expect(await socket.getEvents('collab:update')).toEqual([
    {collaborationId: collaboration.id},
  ]);
});

test('an item posted before the join is unread for the client', async () => {
  await agent.callEndpoint(endpoints.createBoardItem, {
    params: {collaborationId: collaboration.id},
    body: {id: randomUUID(), kind: 'message', text: 'Welcome!'},
  });

  expect((await requestJoin(client, inviteToken)).body.unreadCount).toBe(1);
});

test('repeated joins by the member succeed and notify once', async () => {
  const responses = await Promise.all(
    [client, client, client].map(user => requestJoin(user, inviteToken)),
  );

  const {notifications} = await agent.callEndpoint(endpoints.listNotifications);
  expect(responses.map(({status}) => status)).toEqual([200, 200, 200]);
  expect(notifications).toMatchObject([{type: 'invite_joined'}]);
});

test('of clients who race for a token, one becomes the member', async () => {
  const clients = await Promise.all(
    Array.from({length: 4}, () => createClient(server)),
  );

  const responses = await Promise.all(
    clients.map(user => requestJoin(user, inviteToken)),
  );

  const {userId} = await getContact(agent, contact.id);
  expect(userId).not.toBeNull();
  expect(responses.map(({status}) => status)).toEqual(
    clients.map(({id}) => (id === userId ? 200 : 410)),
  );
});

test('a used token answers 410 to a look-up', async () => {
  await requestJoin(client, inviteToken);

  expect(await lookUpInvite(server, inviteToken)).toMatchObject({
    status: 410,
    body: {code: 'invite_expired'},
  });
});

test('an expired token cannot be joined', async () => {
  await setInviteAge(server, collaboration.id, '15 days');

  expect((await requestJoin(client, inviteToken)).status).toBe(410);
});
