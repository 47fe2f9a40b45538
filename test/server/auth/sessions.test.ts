import {randomUUID} from 'node:crypto';
import {endpoints} from '@porchnote/contracts';
import {eq, sql} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {sessions} from '../../../server/src/database/schema';
import {deleteExpiredRowsJob} from '../../../server/src/features/auth/jobs';
import {createAgent, createSession} from '../../support/fixtures';
import {connectSocket} from '../../support/socketClient';
import {startTestServer} from '../../support/testServer';
import {hasValidSession} from './helpers';

const DAY_MS = 86_400_000;

const server = await startTestServer();

function registerPushToken(user, pushToken = randomUUID()) {
  return user.callEndpoint(endpoints.setPushToken, {body: {pushToken}});
}

function setSessionExpiry(user, interval) {
  return server.database
    .update(sessions)
    .set({expiresAt: sql`now() + ${interval}::interval`})
    .where(eq(sessions.id, user.sessionId));
}

function selectSessions(condition) {
  return server.database.select().from(sessions).where(condition);
}

test('sign-out ends only the current session', async () => {
  const phone = await createAgent(server);
  const tablet = await createSession(server, phone);

  await phone.callEndpoint(endpoints.signOut);

  expect(await Promise.all([phone, tablet].map(hasValidSession))).toEqual([
    false,
    true,
  ]);
});

test("sign-out disconnects the session's socket", async () => {
  const agent = await createAgent(server);
  const socket = await connectSocket(server, agent);

  await agent.callEndpoint(endpoints.signOut);

  await expect.poll(() => socket.connected).toBe(false);
});

test('an expired session is refused', async () => {
  const agent = await createAgent(server);

  await setSessionExpiry(agent, '-1 second');

  expect(await hasValidSession(agent)).toBe(false);
});

test('registering a push token extends the session to 90 days', async () => {
  const agent = await createAgent(server);
  await setSessionExpiry(agent, '1 day');

  await registerPushToken(agent);

  const [{expiresAt}] = await selectSessions(eq(sessions.id, agent.sessionId));
  expect((Date.parse(expiresAt) - Date.now()) / DAY_MS).toBeCloseTo(90, 0);
});

test('a push token moves to the session that registered it last', async () => {
  const firstUser = await createAgent(server);
  const secondUser = await createAgent(server);

  await registerPushToken(firstUser, 'shared-phone');
  await registerPushToken(secondUser, 'shared-phone');

  expect(
    await selectSessions(eq(sessions.pushToken, 'shared-phone')),
  ).toMatchObject([{id: secondUser.sessionId}]);
});

test('concurrent registrations of one push token all succeed', async () => {
  const agents = await Promise.all(
    Array.from({length: 6}, () => createAgent(server)),
  );

  await Promise.all(agents.map(agent => registerPushToken(agent, 'contended')));

  expect(
    await selectSessions(eq(sessions.pushToken, 'contended')),
  ).toHaveLength(1);
});

test('the cleanup job deletes only expired sessions', async () => {
  const expired = await createAgent(server);
  const active = await createSession(server, expired);
  await setSessionExpiry(expired, '-1 second');

  await deleteExpiredRowsJob.run(server.context);

  expect(await selectSessions(eq(sessions.userId, active.id))).toMatchObject([
    {id: active.sessionId},
  ]);
});
