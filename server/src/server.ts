import {API_PREFIX} from '@porchnote/contracts';
import Fastify from 'fastify';
import type {Config} from './config';
import type {HttpServer, ServerContext} from './context';
import type {Database} from './database/connection';
import {registerActivityRoutes} from './features/activity/routes';
import {registerPasswordResetRoutes} from './features/auth/passwordResetRoutes';
import {registerAuthRoutes} from './features/auth/routes';
import {registerSsoRoutes} from './features/auth/ssoRoutes';
import {registerBoardRoutes} from './features/board/routes';
import {registerBoardSocketHandlers} from './features/board/socketHandlers';
import {registerCollaborationRoutes} from './features/collaborations/routes';
import {registerContactRoutes} from './features/contacts/routes';
import {registerInviteRoutes} from './features/invites/routes';
import {registerMediaRoutes} from './features/media/routes';
import {registerNotificationRoutes} from './features/notifications/routes';
import {registerPageRoutes} from './features/pages/routes';
import {registerListingRoutes} from './features/listings/routes';
import {registerPlaceRoutes} from './features/places/routes';
import {registerReactionRoutes} from './features/reactions/routes';
import {registerSavedSearchRoutes} from './features/searches/routes';
import {
  registerConfigRoute,
  registerHealthRoute,
} from './features/system/routes';
import {registerUserRoutes} from './features/users/routes';
import {registerVoiceNoteRoutes} from './features/voiceNotes/routes';
import type {Integrations} from './integrations';
import {
  createAuthenticator,
  registerAuthentication,
} from './plugins/authentication';
import {registerConnectionDraining} from './plugins/connectionDraining';
import {registerErrorHandler, sendError} from './plugins/errorHandler';
import {createLoggerOptions} from './plugins/logging';
import {registerOpenApi} from './plugins/openApi';
import {registerRateLimit} from './plugins/rateLimit';
import {registerResponseHeaders} from './plugins/responseHeaders';
import {parseQueryString, registerSerialization} from './plugins/serialization';
import {createSocketServer} from './plugins/sockets';

interface ServerDependencies {
  config: Config;
  database: Database;
  integrations: Integrations;
}

interface BuiltServer {
  server: HttpServer;
  context: ServerContext;
}

function registerApiRoutes(api: HttpServer, context: ServerContext): void {
  registerConfigRoute(api, context);
  registerListingRoutes(api, context);
  registerPlaceRoutes(api, context);
  registerReactionRoutes(api, context);
  registerSavedSearchRoutes(api, context);
  registerAuthRoutes(api, context);
  registerSsoRoutes(api, context);
  registerPasswordResetRoutes(api, context);
  registerUserRoutes(api, context);
  registerContactRoutes(api, context);
  registerActivityRoutes(api, context);
  registerInviteRoutes(api, context);
  registerVoiceNoteRoutes(api, context);
  registerBoardRoutes(api, context);
  registerCollaborationRoutes(api, context);
  registerMediaRoutes(api, context);
  registerNotificationRoutes(api, context);
}

/** Builds the HTTP and socket server. It neither listens nor runs jobs. */
export async function buildServer({
  config,
  database,
  integrations,
}: ServerDependencies): Promise<BuiltServer> {
  const server: HttpServer = Fastify({
    logger: createLoggerOptions(config),
    trustProxy: config.TRUST_PROXY.length > 0 && config.TRUST_PROXY,
    frameworkErrors: sendError,
    routerOptions: {querystringParser: parseQueryString, maxParamLength: 1000},
  });
  const authenticateSession = createAuthenticator(database);
  const sockets = createSocketServer(server, authenticateSession);
  const context: ServerContext = {
    config,
    database,
    integrations,
    sockets,
    logger: server.log,
    pushSender: integrations.createPushSender(sockets),
  };

  registerSerialization(server);
  registerErrorHandler(server);
  registerConnectionDraining(server);
  registerResponseHeaders(server);
  await registerRateLimit(server, config);

  registerBoardSocketHandlers(context, authenticateSession);
  registerHealthRoute(server, context);
  await server.register(pages => registerPageRoutes(pages, context));
  await server.register(
    async api => {
      registerAuthentication(api, authenticateSession);
      await registerOpenApi(api);
      registerApiRoutes(api, context);
    },
    {prefix: API_PREFIX},
  );
  return {server, context};
}
