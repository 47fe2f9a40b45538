import {screen, waitFor} from '@testing-library/react-native';
import {
  buildCollaboration,
  buildContact,
  buildErrorResponse,
  buildServerConfig,
  pressControl,
  TIMESTAMP,
} from '../../support';
import {openContact} from '../contacts/helpers';

const INVITE_URL = 'https://porchnote.example/invite/token';

function buildInvite(
  inviteDeliveryState,
  invitedAt = new Date().toISOString(),
) {
  return buildCollaboration({
    memberState: 'invited',
    inviteUrl: INVITE_URL,
    inviteDeliveryState,
    invitedAt,
  });
}

async function openInvite(contactFields = {}, responses = {}) {
  const app = await openContact(buildContact(contactFields), responses);
  await pressControl('Invite');
  return app;
}

function waitForSharedLink({shareSheet}) {
  return waitFor(() =>
    expect(shareSheet.sharedTexts).toEqual([
      expect.stringContaining(INVITE_URL),
    ]),
  );
}

test('an email-only contact has email as the only channel', async () => {
  await openInvite();

  expect(await screen.findByRole('radio')).toHaveTextContent(
    /carl@example.com/,
  );
  expect(screen.getByRole('radio')).toBeChecked();
});

test('a contact with both addresses is invited on the chosen channel', async () => {
  const {server} = await openInvite(
    {phone: '+12065550142'},
    {inviteContact: buildInvite('sent')},
  );

  await pressControl('Email', 'radio');
  await pressControl('Send invite');

  await screen.findByText('Invite sent to Carl Client');
  expect(server.getRequests('inviteContact')).toMatchObject([
    {body: {channel: 'email'}},
  ]);
});

test('the default channel skips an unconfigured one', async () => {
  await openInvite(
    {phone: '+12065550142'},
    {getServerConfig: buildServerConfig({isSmsAvailable: false})},
  );

  await waitFor(() =>
    expect(screen.getByRole('radio', {name: 'Email'})).toBeChecked(),
  );
});

test('the preview names the agent and carries the no-reply notice', async () => {
  await openInvite();

  expect(
    await screen.findByText(/^Ann Agent invited you.*Please do not reply\.$/),
  ).toBeOnTheScreen();
});

test('a failed delivery offers the link for sharing', async () => {
  const {device} = await openInvite({}, {inviteContact: buildInvite('failed')});

  await pressControl('Send invite');
  await screen.findByText(/wasn’t delivered/);
  await pressControl('Share link');

  await waitForSharedLink(device);
});

test('an unconfigured channel opens the share sheet in one press', async () => {
  const {device} = await openInvite(
    {},
    {
      getServerConfig: buildServerConfig({isEmailAvailable: false}),
      inviteContact: buildInvite('not_configured'),
    },
  );

  await screen.findByText(/can’t send email/);
  await pressControl('Share link');

  await waitForSharedLink(device);
});

test('the daily cap is explained', async () => {
  await openInvite(
    {},
    {inviteContact: buildErrorResponse('invite_limit_reached')},
  );

  await pressControl('Send invite');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /daily invite limit/,
  );
});

test('an expired link is not offered for sharing', async () => {
  const invite = buildInvite('failed', TIMESTAMP);
  await openContact(
    buildContact({collaboration: {id: invite.id, memberState: 'invited'}}),
    {getCollaboration: invite},
  );

  await pressControl('Resend invite');

  await screen.findByText(/link has expired/);
  expect(screen.queryByRole('button', {name: 'Share link'})).toBeNull();
});

describe('a send to a phone number that another device removed', () => {
  beforeEach(async () => {
    const {server} = await openInvite(
      {phone: '+12065550142'},
      {
        inviteContact: buildErrorResponse('invalid_request', {
          channel: 'no_phone',
        }),
      },
    );
    await screen.findByRole('radio', {name: /SMS/});
    await pressControl('Send invite');
    server.responses.getContact = buildContact();
  });

  test('names the cause', async () => {
    expect(await screen.findByRole('alert')).toHaveTextContent(
      /no longer has a phone number/,
    );
  });

  test('selects the remaining channel', async () => {
    await waitFor(() =>
      expect(screen.getByRole('radio', {name: 'Email'})).toBeChecked(),
    );
  });
});
