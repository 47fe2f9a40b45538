import {createNotificationTray} from '@core/device/native/notifications';
import nativeNotifee, {
  AndroidImportance,
  EventType,
} from '@notifee/react-native';
import type {PushMessage} from '@porchnote/contracts';
import {Platform} from 'react-native';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const notifee = jest.mocked(nativeNotifee);
const MESSAGE: PushMessage = {
  id: '3f0c6a52-7a0e-4d0b-9d53-0b6f6f1c2a11',
  type: 'board_update',
  refType: 'collaboration',
  refId: 'collaboration-1',
  title: 'Ann Lee',
  body: 'Offer <b>by</b> 5?\nQ&A',
  alertCount: 1,
};
const notification = {data: {message: JSON.stringify(MESSAGE)}};
const PRESS_EVENT = {type: EventType.PRESS, detail: {notification}};
const INITIAL_NOTIFICATION = {notification, pressAction: {id: 'default'}};

async function displayMessage({isSilent}: {isSilent: boolean}) {
  await createNotificationTray().displayNotification(MESSAGE, {isSilent});
  return notifee.displayNotification.mock.lastCall![0];
}

async function subscribeToPresses() {
  const tray = createNotificationTray();
  await notifee.getInitialNotification.mock.results[0]?.value;
  const listener = jest.fn();
  tray.onPress(listener);
  return {tray, listener};
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

test('uses the message id, so that an update replaces the notification', async () => {
  expect((await displayMessage({isSilent: false})).id).toBe(MESSAGE.id);
});

test.each([
  [false, AndroidImportance.HIGH, 'default'],
  [true, AndroidImportance.LOW, undefined],
])(
  'isSilent %p selects Android importance %i and iOS sound %p',
  async (isSilent, importance, sound) => {
    expect((await displayMessage({isSilent})).ios?.sound).toBe(sound);
    expect(notifee.createChannel.mock.lastCall?.[0].importance).toBe(
      importance,
    );
  },
);

test.each([
  ['android', 'Offer &lt;b>by&lt;/b> 5?<br>Q&amp;A'],
  ['ios', MESSAGE.body],
] as const)(
  'markup in the body stays text on %s',
  async (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    expect((await displayMessage({isSilent: false})).body).toBe(expected);
  },
);

test('lists displayed messages without system notifications', async () => {
  const displayed = await displayMessage({isSilent: false});
  notifee.getDisplayedNotifications.mockResolvedValue([
    {notification: displayed},
    {notification: {id: 'summary'}},
  ] as never);
  expect(await createNotificationTray().listDisplayedNotifications()).toEqual([
    MESSAGE,
  ]);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'reports a press from %s',
  async method => {
    const {listener} = await subscribeToPresses();
    notifee[method].mock.lastCall?.[0](PRESS_EVENT);
    expect(listener.mock.calls).toEqual([[MESSAGE]]);
  },
);

test('ignores a dismissal', async () => {
  const {listener} = await subscribeToPresses();
  notifee.onForegroundEvent.mock.lastCall?.[0]({
    ...PRESS_EVENT,
    type: EventType.DISMISSED,
  });
  expect(listener).not.toHaveBeenCalled();
});

test('reports the initial notification on subscribing', async () => {
  notifee.getInitialNotification.mockResolvedValue(INITIAL_NOTIFICATION);
  const {listener} = await subscribeToPresses();
  expect(listener.mock.calls).toEqual([[MESSAGE]]);
});

test('deduplicates the initial notification and its press event', async () => {
  notifee.getInitialNotification.mockResolvedValue(INITIAL_NOTIFICATION);
  const {listener} = await subscribeToPresses();
  notifee.onBackgroundEvent.mock.lastCall?.[0](PRESS_EVENT);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports a second press after the same id is displayed again', async () => {
  const {tray, listener} = await subscribeToPresses();
  notifee.onForegroundEvent.mock.lastCall?.[0](PRESS_EVENT);
  await tray.displayNotification(MESSAGE, {isSilent: true});
  notifee.onForegroundEvent.mock.lastCall?.[0](PRESS_EVENT);
  expect(listener).toHaveBeenCalledTimes(2);
});
