import {endpoints} from '@porchnote/contracts';
import {expect, test} from 'vitest';
import {createAgent} from '../../support/fixtures';
import {startTestServer} from '../../support/testServer';
import {PASSWORD, requestSignIn, signUpUser} from '../auth/helpers';

const server = await startTestServer();

function requestUpdate(user, body) {
  return user.sendRequest(endpoints.updateCurrentUser, {body});
}

test('an update changes only the given fields', async () => {
  const user = await createAgent(server, {phone: '+12065550142'});

  await requestUpdate(user, {name: 'Ann Lee'});

  expect(await user.callEndpoint(endpoints.getCurrentUser)).toMatchObject({
    name: 'Ann Lee',
    email: user.email,
    phone: user.phone,
  });
});

test('a blank phone clears the stored one', async () => {
  const user = await createAgent(server, {phone: '+12065550142'});

  expect((await requestUpdate(user, {phone: ''})).body.phone).toBeNull();
});

test('notification settings are merged', async () => {
  const user = await createAgent(server);
  await requestUpdate(user, {notificationSettings: {listingAlerts: false}});

  const {body} = await requestUpdate(user, {
    notificationSettings: {unreadEmails: false},
  });

  expect(body.notificationSettings).toEqual({
    boardUpdates: true,
    listingAlerts: false,
    inviteJoined: true,
    unreadEmails: false,
  });
});

test('a changed email signs in', async () => {
  const user = await signUpUser(server);

  await requestUpdate(user, {email: 'New@Example.com', password: PASSWORD});

  expect((await requestSignIn(server, 'new@example.com')).body.user.id).toBe(
    user.id,
  );
});

test.each([
  [undefined, 'required'],
  ['not my password', 'wrong_password'],
])(
  'a change of email with password %j answers 400 with %s',
  async (password, code) => {
    const user = await signUpUser(server);

    expect(
      await requestUpdate(user, {email: 'other@example.com', password}),
    ).toMatchObject({
      status: 400,
      body: {fieldErrors: {password: code}},
    });
  },
);

test('an unchanged email needs no password', async () => {
  const user = await signUpUser(server);

  expect(
    (await requestUpdate(user, {email: user.email.toUpperCase()})).status,
  ).toBe(200);
});

test('a single sign-on account changes its email without a password', async () => {
  const user = await createAgent(server, {authProvider: 'oidc'});

  expect(
    (await requestUpdate(user, {email: 'sso@example.com'})).body.email,
  ).toBe('sso@example.com');
});

test("another account's email is refused", async () => {
  const user = await signUpUser(server);
  const {email} = await createAgent(server);

  const {body} = await requestUpdate(user, {email, password: PASSWORD});

  expect(body.fieldErrors).toEqual({email: 'email_taken'});
});
