import {screen} from '@testing-library/react-native';
import {
  buildAgent,
  buildErrorResponse,
  buildServerConfig,
  fillFields,
  pressControl,
  renderApp,
} from '../../support';

const session = {sessionToken: 'token', user: buildAgent()};
const ssoConfig = buildServerConfig({
  singleSignOn: {issuer: 'https://id.example', clientId: 'app'},
});

async function submitCredentials(email = 'ann@example.com') {
  await fillFields({Email: email, Password: 'correct horse'});
  await pressControl('Sign in');
}

test('an agent lands on the collaborations after signing in', async () => {
  await renderApp({responses: {signIn: session, getCurrentUser: session.user}});

  await submitCredentials();

  expect(await screen.findByRole('tab', {name: 'Boards'})).toBeSelected();
});

test('a malformed email gets a field error and no request', async () => {
  const {server} = await renderApp();

  await submitCredentials('ann@');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter an email like name@example.com.',
  );
  expect(server.getRequests('signIn')).toEqual([]);
});

test('refused credentials are explained', async () => {
  await renderApp({
    responses: {signIn: buildErrorResponse('invalid_credentials')},
  });

  await submitCredentials();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'That email and password don’t match.',
  );
});

test('an unreachable server gives a retry message and keeps the input', async () => {
  const {server} = await renderApp();
  server.setReachable(false);

  await submitCredentials();

  expect(await screen.findByRole('alert')).toHaveTextContent(/try again/);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse');
});

test('the fields ask for autofill', async () => {
  await renderApp();

  expect(screen.getByLabelText('Email').props).toMatchObject({
    autoComplete: 'email',
    inputMode: 'email',
    autoCapitalize: 'none',
  });
  expect(screen.getByLabelText('Password').props).toMatchObject({
    autoComplete: 'current-password',
    secureTextEntry: true,
  });
});

test('an expired session returns to the form with the email filled in', async () => {
  await renderApp({
    user: session.user,
    responses: {getCurrentUser: buildErrorResponse('unauthenticated')},
  });

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue(
    session.user.email,
  );
});

test('single sign-on signs a known identity in', async () => {
  const {device} = await renderApp({
    responses: {
      getServerConfig: ssoConfig,
      signInWithSso: session,
      getCurrentUser: session.user,
    },
  });
  device.singleSignOn.tokens = {idToken: 'id-token'};

  await pressControl('Continue with single sign-on');

  expect(await screen.findByRole('tab', {name: 'Boards'})).toBeOnTheScreen();
});

test('single sign-on appears once a failed config request succeeds', async () => {
  const getServerConfig = jest
    .fn(() => ssoConfig)
    .mockReturnValueOnce(buildErrorResponse('unavailable'));

  await renderApp({responses: {getServerConfig}});

  expect(
    await screen.findByRole('button', {name: 'Continue with single sign-on'}),
  ).toBeOnTheScreen();
});

test('a password reset request names the address that was typed', async () => {
  await renderApp({responses: {requestPasswordReset: null}});
  await fillFields({Email: ' Ann@Example.com '});

  await pressControl('Forgot your password?');
  await pressControl('Send link');

  expect(
    await screen.findByText(/If ann@example.com has a Porchnote password/),
  ).toBeOnTheScreen();
});

test('an expired reset link offers a new one', async () => {
  await renderApp({
    link: 'porchnote://reset-password/abc',
    responses: {
      confirmPasswordReset: buildErrorResponse('reset_token_expired'),
    },
  });
  await fillFields({'New password': 'correct horse'});

  await pressControl('Save and sign in');

  expect(
    await screen.findByRole('button', {name: 'Ask for a new link'}),
  ).toBeOnTheScreen();
});
