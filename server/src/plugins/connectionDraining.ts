import type {FastifyInstance} from 'fastify';

/**
 * Closing ends only the connections that are idle at that moment. One with a running request would
 * stay open for the whole keep-alive timeout after its response, and delay the exit.
 */
export function registerConnectionDraining(server: FastifyInstance): void {
  server.addHook('preClose', async () => {
    server.server.keepAliveTimeout = 1;
  });
}
