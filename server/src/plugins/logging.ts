import type {FastifyServerOptions} from 'fastify';
import type {Config} from '../config';
import {unwrapQueryError} from '../database/databaseErrors';

/** Logs hold no token, link or user text: only the fields listed here are written. */
export function createLoggerOptions(
  config: Config,
): FastifyServerOptions['logger'] {
  return {
    level: config.LOG_LEVEL,
    serializers: {
      // The route pattern stands for the URL, whose path and query hold tokens and search text.
      req: request => ({
        method: request.method,
        route: request.routeOptions.url,
        remoteAddress: request.ip,
      }),
      err(error) {
        const {
          name,
          message,
          code,
          stack = '',
        } = unwrapQueryError(error) as NodeJS.ErrnoException;
        return {type: name, message, code, stack};
      },
    },
  };
}
