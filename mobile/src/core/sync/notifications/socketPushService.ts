import type {PushService} from '@core/device';
import {v4 as generateUuid} from 'uuid';
import type {SyncSocket} from '../connection/socket';

/** Receives pushes over the session's socket. The server finds that socket by session, so the token is only an opt-in. */
export function createSocketPushService(socket: SyncSocket): PushService {
  return {
    register: async () => `socket:${generateUuid()}`,
    onReceive: handler => socket.on('notification:push', handler),
  };
}
