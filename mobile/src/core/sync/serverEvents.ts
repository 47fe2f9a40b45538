import {invalidateEndpoint} from '@core/api';
import type {Unsubscribe} from '@core/device';
import {endpoints} from '@porchnote/contracts';
import {createAction} from '@reduxjs/toolkit';
import {receiveItem} from './board/boardSync';
import {receivePush} from './notifications/notificationSync';
import {advanceReadCursor} from './readState/readCursorsSlice';
import type {SyncContext} from './syncContext';

export const requestListRefresh = createAction('sync/requestListRefresh');

export function subscribeToServerEvents(sync: SyncContext): Unsubscribe[] {
  const {socket, pushService, dispatch, reportError} = sync;
  return [
    socket.on('board:item', item => receiveItem(sync, item).catch(reportError)),
    socket.on('board:read', ({userId, ...cursor}) => {
      if (userId !== sync.userId) {
        dispatch(advanceReadCursor({cursorName: 'otherMember', ...cursor}));
      }
    }),
    socket.on('collab:update', () => dispatch(requestListRefresh())),
    pushService.onReceive(message => {
      receivePush(sync, message).catch(reportError);
      // The other types come with a `collab:update` event.
      if (message.type === 'listing_alert') {
        invalidateEndpoint(sync.queryClient, endpoints.getFeed);
        dispatch(requestListRefresh());
      }
    }),
  ];
}
