import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Resolves `port` if it is free and rejects otherwise. For 0, it resolves any free port. */
export async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}
