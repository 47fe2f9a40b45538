import type {FastifyInstance} from 'fastify';

/** These two suffice for JSON. Pages and media, which a browser may render, add helmet in their own scopes. */
export function registerResponseHeaders(server: FastifyInstance): void {
  server.addHook('onRequest', (_request, reply, done) => {
    // A phone's HTTP cache would outlive a sign-out.
    reply.header('Cache-Control', 'no-store');
    reply.header('X-Content-Type-Options', 'nosniff');
    done();
  });
}
