import {endpoints} from '@porchnote/contracts';
import {eq, sql} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {createHttpClient} from '../../../dev/httpClient';
import {passwordResets, users} from '../../../server/src/database/schema';
import {sendPasswordResetJob} from '../../../server/src/features/auth/jobs';
import {runBehindLock} from '../../support/databaseLocks';
import {createClient} from '../../support/fixtures';
import {runQueuedJobs} from '../../support/queuedJobs';
import {connectSocket} from '../../support/socketClient';
import {startTestServer} from '../../support/testServer';
import {
  hasValidSession,
  PASSWORD,
  requestResetToken,
  requestSignIn,
  signUpUser,
} from './helpers';

const NEW_PASSWORD = 'a brand new password';

const server = await startTestServer();

function confirmReset(resetToken, password = NEW_PASSWORD) {
  return server.anonymous.sendRequest(endpoints.confirmPasswordReset, {
    body: {resetToken, password},
  });
}

async function startReset() {
  const user = await signUpUser(server);
  return {user, resetToken: await requestResetToken(server, user.email)};
}

test('a reset replaces the password', async () => {
  const {user, resetToken} = await startReset();

  await confirmReset(resetToken);

  expect((await requestSignIn(server, user.email, NEW_PASSWORD)).status).toBe(
    200,
  );
  expect((await requestSignIn(server, user.email, PASSWORD)).status).toBe(401);
});

test('only the session that a reset returns is valid afterwards', async () => {
  const {user, resetToken} = await startReset();

  const {body} = await confirmReset(resetToken);

  const newSession = createHttpClient(server.url, body.sessionToken);
  expect(await Promise.all([user, newSession].map(hasValidSession))).toEqual([
    false,
    true,
  ]);
});

test("a reset disconnects the earlier sessions' sockets", async () => {
  const {user, resetToken} = await startReset();
  const socket = await connectSocket(server, user);

  await confirmReset(resetToken);

  await expect.poll(() => socket.connected).toBe(false);
});

test('a sign-in that overlaps a change of the password is refused', async () => {
  const {id, email} = await signUpUser(server);

  const {status} = await runBehindLock(
    server,
    transaction =>
      transaction
        .update(users)
        .set({passwordHash: 'changed'})
        .where(eq(users.id, id)),
    () => requestSignIn(server, email),
  );

  expect(status).toBe(401);
});

test('of two concurrent uses of a token, one succeeds', async () => {
  const {resetToken} = await startReset();

  const responses = await Promise.all([
    confirmReset(resetToken),
    confirmReset(resetToken),
  ]);

  expect(responses.map(({status}) => status).sort()).toEqual([200, 410]);
});

test('a token expires after an hour', async () => {
  const {resetToken} = await startReset();
  await server.database
    .update(passwordResets)
    .set({expiresAt: sql`expires_at - interval '1 hour'`});

  expect((await confirmReset(resetToken)).body.code).toBe(
    'reset_token_expired',
  );
});

test('a later request leaves an earlier token valid', async () => {
  const {user, resetToken} = await startReset();

  await requestResetToken(server, user.email);

  expect((await confirmReset(resetToken)).status).toBe(200);
});

test("a reset revokes the user's other tokens", async () => {
  const {user, resetToken} = await startReset();

  await confirmReset(await requestResetToken(server, user.email));

  expect((await confirmReset(resetToken)).status).toBe(410);
});

test('a change of email revokes the token that the old address received', async () => {
  const {user, resetToken} = await startReset();

  await user.callEndpoint(endpoints.updateCurrentUser, {
    body: {email: 'moved@example.com', password: PASSWORD},
  });

  expect((await confirmReset(resetToken)).status).toBe(410);
});

test('a password that is too short does not consume the token', async () => {
  const {resetToken} = await startReset();

  await confirmReset(resetToken, 'short');

  expect((await confirmReset(resetToken)).status).toBe(200);
});

test('a request for an unknown email succeeds and sends nothing', async () => {
  await requestResetToken(server, 'nobody@example.com');

  expect(server.senders.email.messages).toEqual([]);
});

test('a single sign-on account gets an explanation instead of a token', async () => {
  const {email} = await createClient(server, {authProvider: 'oidc'});

  expect(await requestResetToken(server, email)).toBeNull();
  expect(server.senders.email.messages[0].text).toContain('single sign-on');
});

test('a refused email is retried', async () => {
  server.senders.email.isFailing = true;
  const {user} = await startReset();

  server.senders.email.isFailing = false;
  await runQueuedJobs(server, sendPasswordResetJob);

  expect(server.senders.email.messages).toMatchObject([{to: user.email}]);
});
