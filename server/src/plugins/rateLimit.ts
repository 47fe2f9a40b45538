import rateLimit from '@fastify/rate-limit';
import type {FastifyInstance} from 'fastify';
import type {Config} from '../config';
import {ApiError} from '../errors';

/** A route opts in with `config.rateLimit`. */
export async function registerRateLimit(
  server: FastifyInstance,
  config: Config,
): Promise<void> {
  await server.register(rateLimit, {
    global: false,
    allowList: request => config.RATE_LIMIT_ALLOW_LIST.includes(request.ip),
    errorResponseBuilder: (_request, {max, after}) =>
      new ApiError(
        'rate_limited',
        `The limit of ${max} requests is reached; retry in ${after}`,
      ),
  });
}
