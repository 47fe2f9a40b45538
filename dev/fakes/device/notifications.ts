import type {NotificationTray, PushService} from '@core/device';
import type {PushMessage} from '@porchnote/contracts';
import {createEmitter} from './emitter';
import {throwIfFailing, type Fallible} from './failure';
import type {FakePermissions} from './permissions';

interface DisplayedNotification {
  message: PushMessage;
  isSilent: boolean;
}

export interface FakeNotificationTray extends NotificationTray {
  displayed: DisplayedNotification[];
  /** Includes the notifications that were replaced or cancelled. */
  history: DisplayedNotification[];
  badgeCount: number;
  pressNotification(message: PushMessage): void;
}

export function createFakeNotificationTray(
  permissions: FakePermissions,
): FakeNotificationTray {
  const presses = createEmitter<PushMessage>();
  const unreportedPresses: PushMessage[] = [];

  function removeNotification(id: string): void {
    tray.displayed = tray.displayed.filter(({message}) => message.id !== id);
  }

  function reportPresses(): void {
    if (presses.hasListeners()) {
      unreportedPresses.splice(0).forEach(presses.emit);
    }
  }

  const tray: FakeNotificationTray = {
    displayed: [],
    history: [],
    badgeCount: 0,
    async displayNotification(message, {isSilent}) {
      if (permissions.isAllowed('notifications')) {
        removeNotification(message.id);
        tray.displayed.push({message, isSilent});
        tray.history.push({message, isSilent});
      }
    },
    listDisplayedNotifications: async () =>
      tray.displayed.map(({message}) => message),
    cancelNotification: async id => removeNotification(id),
    async setBadgeCount(count) {
      tray.badgeCount = count;
    },
    pressNotification(message) {
      removeNotification(message.id);
      unreportedPresses.push(message);
      reportPresses();
    },
    onPress(listener) {
      const unsubscribe = presses.subscribe(listener);
      reportPresses();
      return unsubscribe;
    },
  };
  return tray;
}

interface FakePushService extends PushService, Fallible {
  receivePush(message: PushMessage): void;
}

export function createFakePushService(): FakePushService {
  const pushes = createEmitter<PushMessage>();
  const service: FakePushService = {
    isFailing: false,
    async register() {
      throwIfFailing(service);
      return 'fake-push-token';
    },
    onReceive: pushes.subscribe,
    receivePush: pushes.emit,
  };
  return service;
}
