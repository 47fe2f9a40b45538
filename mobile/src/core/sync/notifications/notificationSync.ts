import {invalidateEndpoint, setEndpointData} from '@core/api';
import {selectIsAppActive, type NotificationTray} from '@core/device';
import {
  endpoints,
  pushMessageSchema,
  type PushMessage,
  type UserNotification,
} from '@porchnote/contracts';
import type {SyncContext} from '../syncContext';
import {selectVisibleBoardId} from '../syncState';

export const UNREAD_NOTIFICATIONS_REQUEST = {
  querystring: {state: 'unread', limit: 200},
} as const;
export const NOTIFICATION_LIST_REQUEST = {querystring: {state: 'all'}} as const;

const ALERT_COUNTS_KEY = 'alertCounts';
const MAX_TRACKED_NOTIFICATION_COUNT = 1000;

/** The `alertCount` that this phone last handled, by notification id. It keeps a dismissed notification from returning. */
type AlertCounts = Record<string, number>;

async function readAlertCounts(sync: SyncContext): Promise<AlertCounts> {
  return (await sync.storage.readCache<AlertCounts>(ALERT_COUNTS_KEY)) ?? {};
}

function writeAlertCounts(
  sync: SyncContext,
  alertCounts: AlertCounts,
): Promise<void> {
  const newestEntries = Object.entries(alertCounts).slice(
    -MAX_TRACKED_NOTIFICATION_COUNT,
  );
  return sync.storage.writeCache(
    ALERT_COUNTS_KEY,
    Object.fromEntries(newestEntries),
  );
}

async function displayUnlessOnScreen(
  sync: SyncContext,
  message: PushMessage,
  isSilent: boolean,
): Promise<void> {
  if (selectVisibleBoardId(sync.getState()) !== message.refId) {
    await sync.device.notificationTray.displayNotification(message, {isSilent});
  }
}

export async function cancelNotifications(
  tray: NotificationTray,
  isObsolete: (message: PushMessage) => boolean,
): Promise<void> {
  const messages = await tray.listDisplayedNotifications();
  await Promise.all(
    messages
      .filter(isObsolete)
      .map(message => tray.cancelNotification(message.id)),
  );
}

export function cancelBoardNotifications(
  sync: SyncContext,
  collaborationId: string,
): Promise<void> {
  return cancelNotifications(
    sync.device.notificationTray,
    message => message.refId === collaborationId,
  );
}

export function receivePush(
  sync: SyncContext,
  message: PushMessage,
): Promise<void> {
  return sync.trayMutex(async () => {
    const alertCounts = await readAlertCounts(sync);
    const handledCount = alertCounts[message.id] ?? 0;
    if (message.alertCount >= handledCount) {
      await displayUnlessOnScreen(
        sync,
        message,
        message.alertCount === handledCount,
      );
      await writeAlertCounts(sync, {
        ...alertCounts,
        [message.id]: message.alertCount,
      });
    }
  });
}

async function displayMissedUpdates(
  sync: SyncContext,
  notifications: UserNotification[],
): Promise<void> {
  const alertCounts = await readAlertCounts(sync);
  const displayedMessages =
    await sync.device.notificationTray.listDisplayedNotifications();
  for (const notification of notifications) {
    const {id, body, alertCount, isMuted} = notification;
    const handledCount = alertCounts[id] ?? 0;
    const isMissed = alertCount > handledCount && !isMuted;
    const isOutdated =
      alertCount >= handledCount &&
      displayedMessages.some(
        message => message.id === id && message.body !== body,
      );
    if (isMissed || isOutdated) {
      await displayUnlessOnScreen(
        sync,
        pushMessageSchema.parse(notification),
        !isMissed || selectIsAppActive(sync.getState()),
      );
    }
  }
  const newCounts = notifications
    .filter(({id, alertCount}) => alertCount > (alertCounts[id] ?? 0))
    .map(({id, alertCount}) => [id, alertCount]);
  if (newCounts.length > 0) {
    await writeAlertCounts(sync, {
      ...alertCounts,
      ...Object.fromEntries(newCounts),
    });
  }
}

/** Makes the tray match the server: it cancels what was read on any device and shows what no push delivered. */
export function refreshNotifications(sync: SyncContext): Promise<void> {
  const {
    api,
    queryClient,
    device: {notificationTray},
  } = sync;
  return sync.runCoalesced('notifications', async () => {
    invalidateEndpoint(
      queryClient,
      endpoints.listNotifications,
      NOTIFICATION_LIST_REQUEST,
    );
    const initialCounts = await sync.trayMutex(() => readAlertCounts(sync));
    const page = await api.callEndpoint(
      endpoints.listNotifications,
      UNREAD_NOTIFICATIONS_REQUEST,
    );
    setEndpointData(
      queryClient,
      endpoints.listNotifications,
      UNREAD_NOTIFICATIONS_REQUEST,
      page,
    );

    await sync.trayMutex(async () => {
      const alertCounts = await readAlertCounts(sync);
      const unreadIds = new Set(page.notifications.map(({id}) => id));
      // A push that arrived during the request is newer than the response.
      await cancelNotifications(
        notificationTray,
        ({id}) => !unreadIds.has(id) && alertCounts[id] === initialCounts[id],
      );
      await displayMissedUpdates(sync, page.notifications);
    });
  });
}

export async function registerPushToken({
  api,
  pushService,
}: SyncContext): Promise<void> {
  await api.callEndpoint(endpoints.setPushToken, {
    body: {pushToken: await pushService.register()},
  });
}
