import {useEndpointQuery} from '@core/api';
import {
  selectConnectionState,
  selectVisibleBoardId,
  UNREAD_NOTIFICATIONS_REQUEST,
  useSync,
  type SyncState,
} from '@core/sync';
import {endpoints} from '@porchnote/contracts';
import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {markNotificationRead} from '../services/markNotificationRead';

/** Marks a board's `invite_joined` notification as read once that board is on screen with a connection. */
export function useMarkJoinNotificationRead(collaborationId: string): void {
  const sync = useSync();
  const canMarkRead = useSelector(
    (state: SyncState) =>
      selectVisibleBoardId(state) === collaborationId &&
      selectConnectionState(state) === 'online',
  );
  // The sync engine keeps this query current, so opening a board needs no request for it.
  const notificationId = useEndpointQuery(
    endpoints.listNotifications,
    UNREAD_NOTIFICATIONS_REQUEST,
    {enabled: false},
  ).data?.notifications.find(
    ({type, refId}) => type === 'invite_joined' && refId === collaborationId,
  )?.id;

  useEffect(() => {
    if (canMarkRead && notificationId) {
      markNotificationRead(sync, notificationId).catch(sync.reportError);
    }
  }, [sync, canMarkRead, notificationId]);
}
