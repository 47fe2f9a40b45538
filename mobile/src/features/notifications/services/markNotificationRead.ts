import {refreshNotifications, type SyncContext} from '@core/sync';
import {endpoints} from '@porchnote/contracts';

export async function markNotificationRead(
  sync: SyncContext,
  notificationId: string,
): Promise<void> {
  await sync.api.callEndpoint(endpoints.markNotificationRead, {
    params: {notificationId},
  });
  await refreshNotifications(sync);
}
