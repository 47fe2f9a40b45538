import {once} from 'node:events';
import {connect, createServer, type AddressInfo} from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export const DEV_PORTS = {
  api: 3000,
  listingFeed: 3001,
  identityProvider: 3002,
  preview: 5173,
  metro: 8081,
};

export function formatLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export function isPortListening(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_HOST);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}
