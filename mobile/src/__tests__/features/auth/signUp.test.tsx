import {screen} from '@testing-library/react-native';
import {
  buildClient,
  buildErrorResponse,
  buildServerConfig,
  fillFields,
  pressControl,
  renderApp,
} from '../../support';

const INVITE_LINK = 'porchnote://invite/abc123';
const session = {sessionToken: 'token', user: buildClient()};
const responses = {
  signUp: session,
  signIn: session,
  getCurrentUser: session.user,
  getInvite: {agentName: 'Ann Agent'},
};

async function openSignUp(responseOverrides = {}) {
  const app = await renderApp({
    responses: {...responses, ...responseOverrides},
  });
  await pressControl('New here? Create an account');
  return app;
}

async function submitAccount(fields = {}) {
  await fillFields({
    'Full name': 'Carl Client',
    Email: 'carl@example.com',
    Password: 'correct horse',
    ...fields,
  });
  await pressControl('Create account');
}

async function getSignUpBody(server) {
  await screen.findByRole('tab', {name: 'Feed'});
  return server.getRequests('signUp')[0].body;
}

test('a role must be chosen', async () => {
  await openSignUp();

  await submitAccount();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Choose whether you’re an agent or a client.',
  );
});

test("the server's refusal of the email shows beside that field", async () => {
  await openSignUp({
    signUp: buildErrorResponse('email_taken', {email: 'email_taken'}),
  });
  await pressControl('An agent', 'radio');

  await submitAccount();

  expect(
    await screen.findByHintText('There’s already an account with this email.'),
  ).toBe(screen.getByLabelText('Email'));
});

test('an invite link signs up a client with its token', async () => {
  const {server} = await renderApp({link: INVITE_LINK, responses});

  await submitAccount();

  expect(await getSignUpBody(server)).toMatchObject({
    role: 'client',
    inviteToken: 'abc123',
  });
});

test('an invited client is told what the agent will see', async () => {
  await renderApp({link: INVITE_LINK, responses});

  expect(
    await screen.findByText(/Ann Agent can see the homes you view/),
  ).toBeOnTheScreen();
});

test('the token is taken from a whole pasted message', async () => {
  const {server} = await openSignUp();
  await pressControl('A client', 'radio');

  await submitAccount({
    'Invite link':
      'Join here: https://porchnote.example/invite/abc123. Do not reply.',
  });

  expect(await getSignUpBody(server)).toMatchObject({inviteToken: 'abc123'});
});

test('pasted text without an invite link gets a field error', async () => {
  await openSignUp();
  await pressControl('A client', 'radio');

  await submitAccount({'Invite link': 'https://example.com'});

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /isn’t an invite link/,
  );
});

test('an expired invite asks the client to contact the agent', async () => {
  await renderApp({
    link: INVITE_LINK,
    responses: {getInvite: buildErrorResponse('invite_expired')},
  });

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /expired or was already used. Please contact your agent/,
  );
});

test('a client who signs in instead is then offered the invite', async () => {
  await renderApp({link: INVITE_LINK, responses});
  await pressControl('I already have an account');

  await fillFields({Email: 'carl@example.com', Password: 'correct horse'});
  await pressControl('Sign in');

  expect(await screen.findByRole('button', {name: /^Join/})).toBeOnTheScreen();
});

test('an ID token that expired on the confirmation form can be renewed there', async () => {
  const {device} = await renderApp({
    link: INVITE_LINK,
    responses: {
      ...responses,
      getServerConfig: buildServerConfig({
        singleSignOn: {issuer: 'https://id.example', clientId: 'app'},
      }),
      signInWithSso: {
        profile: {name: 'Carl Client', email: 'carl@example.com', phone: null},
      },
      signUpWithSso: ({body}) =>
        body.idToken === 'renewed'
          ? session
          : buildErrorResponse('invalid_id_token'),
    },
  });
  await screen.findByText('Ann Agent invited you');
  device.singleSignOn.tokens = {idToken: 'expired'};
  await pressControl('Continue with single sign-on');
  await screen.findByDisplayValue('Carl Client');
  await pressControl('Create account');
  await screen.findByRole('alert');

  device.singleSignOn.tokens = {idToken: 'renewed'};
  await pressControl('Continue with single sign-on');
  await pressControl('Create account');

  expect(await screen.findByRole('tab', {name: 'Feed'})).toBeOnTheScreen();
});

test('the fields ask for autofill', async () => {
  await openSignUp();

  const labels = ['Full name', 'Email', 'Phone (optional)', 'Password'];
  expect(
    labels.map(label => screen.getByLabelText(label).props.autoComplete),
  ).toEqual(['name', 'email', 'tel', 'new-password']);
});
