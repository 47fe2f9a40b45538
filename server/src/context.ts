import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import type {Config} from './config';
import type {Database} from './database/connection';
import type {Integrations} from './integrations';
import type {PushSender} from './integrations/push';
import type {SocketServer} from './plugins/sockets';

/** What routes, socket handlers and jobs work with. */
export interface ServerContext {
  config: Config;
  database: Database;
  integrations: Integrations;
  logger: FastifyBaseLogger;
  pushSender: PushSender;
  sockets: SocketServer;
}

export type HttpServer = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;
