import {io} from 'socket.io-client';
import {onTestFinished} from 'vitest';

/** Connects as `user` until the test ends. Rejects with the handshake's error. */
export async function connectSocket(server, user, options = {}) {
  const socket = io(server.url, {
    extraHeaders: user.headers,
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
    ...options,
  });
  onTestFinished(() => {
    socket.disconnect();
  });
  const events = [];
  socket.onAny((name, payload) => events.push({name, payload}));
  await new Promise((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });

  /** Resolves when the server has handled this socket's earlier events, and its own earlier events have arrived. */
  async function completeRoundTrip() {
    await socket.emitWithAck('collab:join', {});
  }

  async function getEvents(eventName) {
    await completeRoundTrip();
    return events
      .filter(({name}) => name === eventName)
      .map(({payload}) => payload);
  }

  return Object.assign(socket, {completeRoundTrip, getEvents});
}

export async function connectToBoard(server, user, board) {
  const socket = await connectSocket(server, user);
  await socket.emitWithAck('collab:join', board.params);
  return socket;
}
