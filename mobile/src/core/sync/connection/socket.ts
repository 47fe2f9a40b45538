import {throwNetworkError} from '@core/api';
import type {Unsubscribe} from '@core/device';
import type {
  ErrorResponse,
  JoinAcknowledgement,
  ServerToClientEvents,
} from '@porchnote/contracts';
import {REQUEST_TIMEOUT_MS} from '@shared/constants/sync.config';
import {io} from 'socket.io-client';

export interface SocketEvents extends ServerToClientEvents {
  connect: () => void;
  connect_error: (error: {data?: ErrorResponse}) => void;
  disconnect: () => void;
}

/** The socket of one login session. It does not reconnect by itself. */
export interface SyncSocket {
  connect(): void;
  disconnect(): void;
  on<Name extends keyof SocketEvents>(
    name: Name,
    listener: SocketEvents[Name],
  ): Unsubscribe;
  joinRoom(collaborationId: string): Promise<JoinAcknowledgement>;
  /** The event is dropped while the socket is disconnected. */
  emit(name: 'collab:leave' | 'board:typing', collaborationId: string): void;
}

export function createSyncSocket(
  serverUrl: string,
  sessionToken: string,
): SyncSocket {
  const socket = io(serverUrl, {
    extraHeaders: {Authorization: `Bearer ${sessionToken}`},
    forceNew: true,
    autoConnect: false,
    // Socket.IO gives up after a refused handshake, so maintainConnection handles every kind of drop.
    reconnection: false,
  });

  // A WebSocket that breaks in the middle of the upgrade leaves polling paused until the ping timeout.
  socket.io.on('open', () => {
    const {engine} = socket.io;
    engine.once('upgrading', () =>
      engine.once('upgradeError', () => {
        if (engine.readyState === 'open') {
          socket.disconnect().connect();
        }
      }),
    );
  });

  return {
    connect: () => socket.connect(),
    disconnect: () => socket.disconnect(),
    on(name: string, listener) {
      socket.on(name, listener);
      return () => socket.off(name, listener);
    },
    joinRoom: collaborationId =>
      socket
        .timeout(REQUEST_TIMEOUT_MS)
        .emitWithAck('collab:join', {collaborationId})
        .catch(throwNetworkError),
    emit(name, collaborationId) {
      if (socket.connected) {
        socket.emit(name, {collaborationId});
      }
    },
  };
}
