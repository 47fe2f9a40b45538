import {useDevice} from '@core/device';
import {useSync} from '@core/sync';
import type {PushMessage} from '@porchnote/contracts';
import {usePendingDestination} from '@shared/hooks/usePendingDestination';
import type {Destination} from '@shared/types/navigation';
import {useCallback, useEffect} from 'react';
import {markNotificationRead} from '../services/markNotificationRead';

function getDestination({refType, refId}: PushMessage): Destination {
  switch (refType) {
    case 'collaboration':
      return {name: 'Board', params: {collaborationId: refId}};
    case 'listing':
      return {name: 'Listing', params: {listingId: refId, source: 'results'}};
    case 'saved_search':
      return {name: 'SearchResults', params: {savedSearchId: refId}};
  }
}

export function useOpenNotification(): (message: PushMessage) => void {
  const sync = useSync();
  const [, setDestination] = usePendingDestination();
  return useCallback(
    message => {
      setDestination(getDestination(message));
      // A board's notification is read by reading the board.
      if (message.type !== 'board_update') {
        markNotificationRead(sync, message.id).catch(sync.reportError);
      }
    },
    [sync, setDestination],
  );
}

/** Opens what each tap in the system's tray refers to, including the tap that launched the app. */
export function useNotificationPresses(): void {
  const {notificationTray} = useDevice();
  const openNotification = useOpenNotification();
  useEffect(
    () => notificationTray.onPress(openNotification),
    [notificationTray, openNotification],
  );
}
