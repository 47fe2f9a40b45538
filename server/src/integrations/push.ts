import type {PushMessage} from '@porchnote/contracts';
import {getSessionRoom, type SocketServer} from '../plugins/sockets';

export interface PushRecipient {
  sessionId: string;
  pushToken: string;
}

export interface PushSender {
  sendPush(recipient: PushRecipient, message: PushMessage): Promise<void>;
}

/** Delivers over the session's authenticated sockets. A phone without one reads the notification row later. */
export function createSocketPushSender(sockets: SocketServer): PushSender {
  return {
    async sendPush({sessionId}, message) {
      sockets.to(getSessionRoom(sessionId)).emit('notification:push', message);
    },
  };
}
