import type {
  ClientToServerEvents,
  ServerToClientEvents,
} from '@porchnote/contracts';
import type {FastifyInstance} from 'fastify';
import {Server, type Socket} from 'socket.io';
import type {AuthenticatedSession, Authenticator} from './authentication';
import {reportError} from './errorHandler';

// Clients send only collaboration ids.
const MAX_CLIENT_PACKET_BYTES = 16 * 1024;
// An upgrade is slow when every phone connects at once. A client whose upgrade times out stalls until its ping timeout.
const UPGRADE_TIMEOUT_MS = 45_000;

export type SocketServer = Server<
  ClientToServerEvents,
  ServerToClientEvents,
  never,
  AuthenticatedSession
>;
export type ClientSocket = Socket<
  ClientToServerEvents,
  ServerToClientEvents,
  never,
  AuthenticatedSession
>;

export function getBoardRoom(collaborationId: string): string {
  return `collab:${collaborationId}`;
}

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

export function createSocketServer(
  server: FastifyInstance,
  authenticateSession: Authenticator,
): SocketServer {
  const sockets: SocketServer = new Server(server.server, {
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_PACKET_BYTES,
    upgradeTimeout: UPGRADE_TIMEOUT_MS,
  });

  sockets.use(async (socket, next) => {
    try {
      socket.data = await authenticateSession(
        socket.handshake.headers.authorization,
      );
      next();
    } catch (error) {
      const response = reportError(server.log, error).toResponse();
      next(Object.assign(new Error(response.message), {data: response}));
    }
  });

  sockets.on('connection', socket => {
    socket.join([
      getUserRoom(socket.data.userId),
      getSessionRoom(socket.data.sessionId),
    ]);
    // A session that ended during the handshake did not find this socket in its room.
    authenticateSession(socket.handshake.headers.authorization).catch(() =>
      socket.conn.close(),
    );
  });

  // Closing the transports, unlike a Socket.IO disconnect, lets clients reconnect to the next process.
  server.addHook('preClose', async () => {
    sockets.engine.close();
  });
  return sockets;
}
