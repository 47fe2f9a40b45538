import rateLimit from '@fastify/rate-limit';
import type {FastifyInstance} from 'fastify';
import type {Config} from '../config';
import {ApiError} from '../errors';

export function isExemptFromLimits(config: Config, ipAddress: string): boolean {
  return config.RATE_LIMIT_ALLOW_LIST.includes(ipAddress);
}

/** A route opts in with `config.rateLimit`. */
export async function registerRateLimit(
  server: FastifyInstance,
  config: Config,
): Promise<void> {
  await server.register(rateLimit, {
    global: false,
    allowList: request => isExemptFromLimits(config, request.ip),
    errorResponseBuilder: (_request, {max, after}) =>
      new ApiError(
        'rate_limited',
        `The limit of ${max} requests is reached; retry in ${after}`,
      ),
  });
}
