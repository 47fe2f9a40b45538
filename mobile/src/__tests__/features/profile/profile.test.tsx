import {sendItem} from '@core/sync';
import {act, screen, waitFor} from '@testing-library/react-native';
import {
  BOARD_ID,
  buildAgent,
  buildErrorResponse,
  buildServerConfig,
  createTestDevice,
  fillFields,
  pressControl,
  renderApp,
} from '../../support';

const user = buildAgent({name: 'Ann Agent'});

async function openProfile(responses = {}, device = undefined) {
  const app = await renderApp({user, responses, device});
  await pressControl('Profile', 'tab');
  return app;
}

async function openEditor(responses) {
  await openProfile(responses);
  await pressControl(/Ann Agent/);
}

test('a notification toggle changes before the server answers', async () => {
  await openProfile({updateCurrentUser: () => new Promise(() => {})});

  await pressControl('Listing alerts', 'switch');

  expect(
    await screen.findByRole('switch', {name: 'Listing alerts', checked: false}),
  ).toBeOnTheScreen();
});

test('a notification toggle that cannot be saved reverts with a message', async () => {
  await openProfile({updateCurrentUser: buildErrorResponse('unavailable')});

  await pressControl('Listing alerts', 'switch');

  expect(await screen.findByText(/briefly unavailable/)).toBeOnTheScreen();
  expect(
    await screen.findByRole('switch', {name: 'Listing alerts', checked: true}),
  ).toBeOnTheScreen();
});

test('blocked notifications lead to Settings', async () => {
  const device = createTestDevice();
  device.permissions.states.notifications = 'blocked';
  await openProfile({}, device);

  await pressControl('Turn on');

  await waitFor(() => expect(device.permissions.settingsOpenCount).toBe(1));
});

test("the support row writes to the operator's address", async () => {
  const {device} = await openProfile({
    getServerConfig: buildServerConfig({supportEmail: 'help@example.com'}),
  });

  await pressControl(/Contact support/, 'link');

  expect(device.links.openedUrls).toEqual(['mailto:help@example.com']);
});

test('a saved name shows on the profile', async () => {
  await openEditor({
    updateCurrentUser: ({body}) => ({...user, name: body.name}),
  });

  await fillFields({'Full name': ' Ann  Lee '});
  await pressControl('Save');

  expect(
    await screen.findByRole('button', {name: /Ann Lee/}),
  ).toBeOnTheScreen();
});

test('a change of email asks for the current password', async () => {
  await openEditor();

  await fillFields({Email: 'new@example.com'});

  expect(await screen.findByLabelText('Current password')).toBeOnTheScreen();
});

test('leaving the editor with changes asks first', async () => {
  await openEditor();
  await fillFields({'Full name': 'Ann Lee'});

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('sign-out needs no connection', async () => {
  const {setOnline} = await openProfile();
  await setOnline(false);

  await pressControl('Sign out');

  expect(
    await screen.findByRole('button', {name: 'Sign in'}),
  ).toBeOnTheScreen();
});

test('sign-out warns about unsent entries', async () => {
  const {runtime, setOnline} = await openProfile();
  await setOnline(false);
  await act(() =>
    sendItem(runtime.getSyncContext(), BOARD_ID, {
      kind: 'message',
      text: 'Hello',
    }),
  );

  await pressControl('Sign out');

  expect(
    await screen.findByText(/1 item hasn’t been sent yet/),
  ).toBeOnTheScreen();
});

test('a confirmed account deletion signs out', async () => {
  await openProfile({
    deleteCurrentUser: null,
    signOut: buildErrorResponse('unauthenticated'),
  });

  await pressControl('Delete account');
  await pressControl('Delete my account');

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('');
});
