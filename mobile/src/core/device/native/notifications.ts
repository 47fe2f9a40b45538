import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import type {PushMessage} from '@porchnote/contracts';
import type {NotificationTray} from '../notifications';
import {createBufferedEmitter} from './bufferedEmitter';
import {
  buildChannel,
  buildNotification,
  parseNotification,
} from './notificationContent';

/** Call while the bundle loads: Android delivers a background event without a React tree. */
export function createNotificationTray(): NotificationTray {
  const pressEmitter = createBufferedEmitter<PushMessage>();
  // A cold start reports one tap both as an event and as the initial notification.
  const pressedIds = new Set<string>();

  function reportPress(notification: Notification | undefined): void {
    const message = parseNotification(notification);
    if (message && !pressedIds.has(message.id)) {
      pressedIds.add(message.id);
      pressEmitter.emit(message);
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  notifee
    .getInitialNotification()
    .then(initial => reportPress(initial?.notification));

  return {
    async displayNotification(message, {isSilent}) {
      const channelId = await notifee.createChannel(buildChannel(isSilent));
      pressedIds.delete(message.id);
      await notifee.displayNotification(
        buildNotification(message, {channelId, isSilent}),
      );
    },
    async listDisplayedNotifications() {
      const displayedNotifications = await notifee.getDisplayedNotifications();
      return displayedNotifications.flatMap(
        ({notification}) => parseNotification(notification) ?? [],
      );
    },
    cancelNotification: id => notifee.cancelDisplayedNotification(id),
    setBadgeCount: count => notifee.setBadgeCount(count),
    onPress: pressEmitter.subscribe,
  };
}
