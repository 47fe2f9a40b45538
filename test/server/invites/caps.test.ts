import {endpoints} from '@porchnote/contracts';
import {sql} from 'drizzle-orm';
import {beforeEach, expect, test} from 'vitest';
import {inviteSends} from '../../../server/src/database/schema';
import {DAILY_INVITE_CAPS} from '../../../server/src/features/invites/inviteCaps';
import {createAgent} from '../../support/fixtures';
import {startTestServer} from '../../support/testServer';
import {addContact, getContact} from '../contacts/helpers';
import {requestInvite} from './helpers';

// The tests act as the trusted proxy. A request without X-Forwarded-For is on the allow list.
const server = await startTestServer({variables: {TRUST_PROXY: '127.0.0.1'}});
const otherAgent = await createAgent(server);
let agent, contact;

beforeEach(async () => {
  await server.database.delete(inviteSends);
  agent = await createAgent(server);
  contact = await addContact(agent);
});

function requestCappedInvite() {
  return agent.sendRequest(endpoints.inviteContact, {
    params: {contactId: contact.id},
    body: {channel: 'email'},
    headers: {'X-Forwarded-For': '192.0.2.1'},
  });
}

/** Stores as many earlier sends as the cap of `scope` admits. */
function exhaustCap(scope, fields = {}) {
  const row = {
    agentId: scope === 'agent' ? agent.id : otherAgent.id,
    destination: scope === 'destination' ? contact.email : 'other@example.com',
    ...fields,
  };
  return server.database
    .insert(inviteSends)
    .values(Array(DAILY_INVITE_CAPS[scope]).fill(row));
}

test.each(['destination', 'agent', 'server'])(
  'an invite over the cap per %s answers 429',
  async scope => {
    await exhaustCap(scope);

    expect(await requestCappedInvite()).toMatchObject({
      status: 429,
      body: {
        code: 'invite_limit_reached',
        message: expect.stringContaining(`per ${scope}`),
      },
    });
  },
);

test('a capped invite creates no collaboration', async () => {
  await exhaustCap('agent');

  await requestCappedInvite();

  expect((await getContact(agent, contact.id)).wasInvited).toBe(false);
});

test('concurrent invites send no more than the cap', async () => {
  await Promise.all(Array.from({length: 8}, requestCappedInvite));

  expect(server.senders.email.messages).toHaveLength(5);
});

test('sends older than a day do not count', async () => {
  await exhaustCap('destination', {sentAt: sql`now() - interval '26 hours'`});

  expect((await requestCappedInvite()).status).toBe(200);
});

test('a failed send does not count', async () => {
  server.senders.email.isFailing = true;

  await requestCappedInvite();

  expect(await server.database.$count(inviteSends)).toBe(0);
});

test('RATE_LIMIT_ALLOW_LIST exempts an IP address from the caps', async () => {
  await exhaustCap('destination');

  expect((await requestInvite(agent, contact.id)).status).toBe(200);
});
