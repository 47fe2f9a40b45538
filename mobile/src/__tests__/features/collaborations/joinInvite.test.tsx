import {screen} from '@testing-library/react-native';
import {
  buildAgent,
  buildClient,
  buildCollaboration,
  buildErrorResponse,
  enterText,
  pressControl,
  renderApp,
} from '../../support';

const LINK = 'porchnote://invite/token-1';
const EXPIRED_RESPONSE = buildErrorResponse('invite_expired');
const COLLABORATION = buildCollaboration({otherMember: {name: 'Ann Agent'}});
const RESPONSES = {
  getInvite: {agentName: 'Ann Agent'},
  joinInvite: COLLABORATION,
  getCollaboration: COLLABORATION,
};

function openInviteLink(responses = {}) {
  return renderApp({
    user: buildClient(),
    link: LINK,
    responses: {...RESPONSES, ...responses},
  });
}

async function openLinkForm() {
  const app = await renderApp({user: buildClient(), responses: RESPONSES});
  await pressControl('Boards', 'tab');
  await pressControl('Paste an invite link');
  return app;
}

test('the activity notice precedes the join request', async () => {
  const {server} = await openInviteLink();

  await screen.findByText(/Ann Agent can see the homes you view/);
  expect(server.getRequests('joinInvite')).toEqual([]);
});

test('joining opens the board', async () => {
  await openInviteLink();

  await pressControl('Join');

  expect(
    await screen.findByRole('heading', {name: 'Ann Agent'}),
  ).toBeOnTheScreen();
});

test('an expired token asks the client to contact the agent', async () => {
  await openInviteLink({
    getInvite: EXPIRED_RESPONSE,
    joinInvite: EXPIRED_RESPONSE,
  });

  expect(
    await screen.findByText(
      /expired or was already used. Please contact your agent/,
    ),
  ).toBeOnTheScreen();
});

test('a token that the same client has used opens the board', async () => {
  await openInviteLink({getInvite: EXPIRED_RESPONSE});

  expect(
    await screen.findByRole('heading', {name: 'Ann Agent'}),
  ).toBeOnTheScreen();
});

test('an agent cannot join', async () => {
  await renderApp({user: buildAgent(), link: LINK});

  expect(await screen.findByText('Only clients can join')).toBeOnTheScreen();
});

test('the token is extracted from a pasted message', async () => {
  const {server, device} = await openLinkForm();
  device.clipboard.text =
    'Join here: https://porchnote.example/invite/token-1\n\nPlease do not reply.';

  await pressControl('Paste');

  await screen.findByText('Ann Agent invited you');
  expect(server.getRequests('getInvite')).toEqual([
    {params: {inviteToken: 'token-1'}},
  ]);
});

test('text without a link gets a field error', async () => {
  await openLinkForm();

  await enterText('Invite link', 'hello');
  await pressControl('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /isn’t an invite link/,
  );
});
