import {endpoints} from '@porchnote/contracts';
import {expect, test} from 'vitest';
import {createAgent, createBoard} from '../../support/fixtures';
import {PUBLIC_URL, startTestServer} from '../../support/testServer';
import {addContact, requestContactUpdate} from '../contacts/helpers';
import {
  CONTACT_PHONE,
  createInvite,
  lookUpInvite,
  requestInvite,
  setInviteAge,
} from './helpers';

const server = await startTestServer();
const {email, sms} = server.senders;

test('acceptance check 2: a phone-only contact is texted the link and becomes invited', async () => {
  const {collaboration, inviteToken} = await createInvite(server, {
    channel: 'sms',
    contactFields: {email: null},
  });

  expect(collaboration).toMatchObject({
    memberState: 'invited',
    inviteChannel: 'sms',
    inviteDeliveryState: 'sent',
  });
  expect(sms.messages).toEqual([
    {
      to: CONTACT_PHONE,
      text: expect.stringContaining(`${PUBLIC_URL}/invite/${inviteToken}`),
    },
  ]);
});

test('a contact with both addresses gets only the chosen channel', async () => {
  const {contact} = await createInvite(server, {channel: 'email'});

  expect([email.messages, sms.messages]).toMatchObject([
    [{to: contact.email}],
    [],
  ]);
});

test('a channel for which the contact has no address is a field error', async () => {
  const agent = await createAgent(server);
  const contact = await addContact(agent);

  expect(await requestInvite(agent, contact.id, 'sms')).toMatchObject({
    status: 400,
    body: {fieldErrors: {channel: 'no_phone'}},
  });
});

test('a resend on another channel carries the same token', async () => {
  const {agent, contact, inviteToken} = await createInvite(server);

  await requestInvite(agent, contact.id, 'sms');

  expect(sms.messages[0].text).toContain(inviteToken);
});

test('concurrent invites create one collaboration', async () => {
  const agent = await createAgent(server);
  const contact = await addContact(agent);

  const responses = await Promise.all(
    Array.from({length: 4}, () => requestInvite(agent, contact.id)),
  );

  const {collaborations} = await agent.callEndpoint(
    endpoints.listCollaborations,
  );
  expect([...new Set(responses.map(({body}) => body.id))]).toEqual([
    collaborations[0].id,
  ]);
});

test.each([
  ['13 days 23 hours', 200],
  ['14 days 1 minute', 410],
])('an invite that is %s old answers %i', async (age, expectedStatus) => {
  const {collaboration, inviteToken} = await createInvite(server);

  await setInviteAge(server, collaboration.id, age);

  expect((await lookUpInvite(server, inviteToken)).status).toBe(expectedStatus);
});

test('a resend makes an expired token valid again', async () => {
  const {agent, contact, collaboration, inviteToken} =
    await createInvite(server);
  await setInviteAge(server, collaboration.id, '20 days');

  await requestInvite(agent, contact.id);

  expect((await lookUpInvite(server, inviteToken)).body).toEqual({
    agentName: 'Ann Agent',
  });
});

test('inviteDeliveryState is the result of the latest send', async () => {
  email.isFailing = true;
  const {agent, contact, collaboration} = await createInvite(server);

  email.isFailing = false;
  const {body: retried} = await requestInvite(agent, contact.id);

  expect([
    collaboration.inviteDeliveryState,
    retried.inviteDeliveryState,
  ]).toEqual(['failed', 'sent']);
});

test('inviting a member returns the collaboration and sends nothing', async () => {
  const board = await createBoard(server);

  const {body} = await requestInvite(board.agent, board.contactId);

  expect(body).toMatchObject({id: board.id, memberState: 'member'});
  expect(email.messages).toEqual([]);
});

test('an invite after a deletion starts a new collaboration', async () => {
  const {agent, contactId, params} = await createBoard(server);
  await agent.callEndpoint(endpoints.deleteCollaboration, {params});

  const {body} = await requestInvite(agent, contactId);

  expect(body).toMatchObject({memberState: 'invited', clientUserId: null});
});

test('deleting a collaboration revokes its invite', async () => {
  const {agent, collaboration, inviteToken} = await createInvite(server);

  await agent.callEndpoint(endpoints.deleteCollaboration, {
    params: {collaborationId: collaboration.id},
  });

  expect((await lookUpInvite(server, inviteToken)).status).toBe(410);
});

test.each([
  ['a corrected email', 410, {}, {email: 'corrected@example.com'}],
  ['a corrected phone', 410, {}, {phone: '206 555 0199'}],
  ['a reformatted phone', 200, {}, {phone: '(206) 555-0142'}],
  ['an added phone', 200, {phone: null}, {phone: '206 555 0199'}],
  ['a changed name', 200, {}, {name: 'Carlos'}],
])(
  'after %s, the sent token answers %i',
  async (_description, expectedStatus, contactFields, changes) => {
    const {agent, contact, inviteToken} = await createInvite(server, {
      contactFields,
    });

    await requestContactUpdate(agent, contact.id, changes);

    expect((await lookUpInvite(server, inviteToken)).status).toBe(
      expectedStatus,
    );
  },
);

test('removing the invited address offers a retry on the remaining channel', async () => {
  const {agent, contact} = await createInvite(server, {channel: 'email'});

  await requestContactUpdate(agent, contact.id, {email: null});

  const {collaborations} = await agent.callEndpoint(
    endpoints.listCollaborations,
  );
  expect(collaborations).toMatchObject([
    {inviteChannel: 'sms', inviteDeliveryState: 'failed'},
  ]);
});
