import {screen, waitFor} from '@testing-library/react-native';
import {buildAgent, buildClient, buildPushMessage, renderApp} from './support';

test('an agent has the Contacts tab and no Feed tab', async () => {
  await renderApp({user: buildAgent()});

  expect(screen.getByRole('tab', {name: 'Contacts'})).toBeOnTheScreen();
  expect(screen.queryByRole('tab', {name: 'Feed'})).toBeNull();
});

test('a client starts on the Feed tab', async () => {
  await renderApp({user: buildClient()});

  expect(screen.getByRole('tab', {name: 'Feed'})).toBeSelected();
});

test('an offline restart keeps the user signed in', async () => {
  const {setOnline, restartApp} = await renderApp({user: buildClient()});

  await setOnline(false);
  await restartApp();

  expect(screen.getByRole('tab', {name: 'Feed'})).toBeOnTheScreen();
});

test('start-up registers the push token', async () => {
  const {server} = await renderApp({user: buildAgent()});

  expect(server.getRequests('setPushToken')).toEqual([
    {body: {pushToken: 'fake-push-token'}},
  ]);
});

test('a received push is displayed in the notification tray', async () => {
  const {device, pushService} = await renderApp({user: buildAgent()});
  const message = buildPushMessage();

  pushService.receivePush(message);

  await waitFor(() =>
    expect(device.notificationTray.displayed).toEqual([
      {message, isSilent: false},
    ]),
  );
});
