import {endpoints} from '@porchnote/contracts';
import {eq} from 'drizzle-orm';
import type {HttpServer, ServerContext} from '../../context';
import {sessions} from '../../database/schema';
import {getRequestPlatform} from '../../plugins/authentication';
import {createAccount, signInWithPassword} from './accounts';
import {hashPassword} from './passwords';
import {
  createSignInLimiter,
  SIGN_IN_RATE_LIMIT,
  SIGN_UP_RATE_LIMIT,
} from './rateLimits';
import {
  deleteSessions,
  disconnectSessions,
  registerPushToken,
} from './sessions';

export function registerAuthRoutes(
  api: HttpServer,
  context: ServerContext,
): void {
  const {database, sockets} = context;
  const signInLimiter = createSignInLimiter(api);

  api.route({
    ...endpoints.signUp,
    config: {rateLimit: SIGN_UP_RATE_LIMIT},
    async handler(request, reply) {
      const {password, inviteToken, ...profile} = request.body;
      const passwordHash = await hashPassword(password);
      const session = await createAccount(
        context,
        {...profile, authProvider: 'password', passwordHash},
        {inviteToken, platform: getRequestPlatform(request)},
      );
      return reply.status(201).send(session);
    },
  });

  api.route({
    ...endpoints.signIn,
    config: {rateLimit: SIGN_IN_RATE_LIMIT},
    async handler(request) {
      await signInLimiter.countAttempt(request);
      const session = await signInWithPassword(
        database,
        request.body,
        getRequestPlatform(request),
      );
      await signInLimiter.refundAttempt(request);
      return session;
    },
  });

  api.route({
    ...endpoints.signOut,
    async handler({session}, reply) {
      disconnectSessions(
        sockets,
        await deleteSessions(database, eq(sessions.id, session.sessionId)),
      );
      return reply.status(204).send(null);
    },
  });

  api.route({
    ...endpoints.setPushToken,
    async handler({session, body}, reply) {
      await registerPushToken(database, session.sessionId, body.pushToken);
      return reply.status(204).send(null);
    },
  });
}
