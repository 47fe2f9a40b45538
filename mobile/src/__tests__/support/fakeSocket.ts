import {EventEmitter} from 'node:events';
import {NetworkError} from '@core/api';

/** A SyncSocket that connects while `server.isReachable`, and records what it sends in `server.socketEvents`. */
export function createFakeSocket(server) {
  const emitter = new EventEmitter().setMaxListeners(0);
  let isConnected = false;

  function sendEvent(name, collaborationId) {
    if (isConnected) {
      server.socketEvents.push({name, collaborationId});
    }
  }

  return {
    async connect() {
      // A handshake never completes synchronously.
      await Promise.resolve();
      isConnected = server.isReachable;
      emitter.emit(isConnected ? 'connect' : 'connect_error', {});
    },
    disconnect() {
      if (isConnected) {
        isConnected = false;
        emitter.emit('disconnect');
      }
    },
    on(name, listener) {
      emitter.on(name, listener);
      return () => emitter.off(name, listener);
    },
    async joinRoom(collaborationId) {
      if (!isConnected) {
        throw new NetworkError('The socket is disconnected');
      }
      sendEvent('collab:join', collaborationId);
      return {boardRevision: 0};
    },
    emit: sendEvent,
    receiveEvent(name, payload) {
      if (isConnected) {
        emitter.emit(name, payload);
      }
    },
  };
}
