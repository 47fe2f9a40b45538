import {normalizeIP} from '@fastify/rate-limit';
import type {FastifyRequest} from 'fastify';
import type {HttpServer} from '../../context';
import {ApiError} from '../../errors';

// A limit per IP address has to admit a whole office.
export const SIGN_UP_RATE_LIMIT = {max: 60, timeWindow: '1 hour'};
export const SIGN_IN_RATE_LIMIT = {max: 200, timeWindow: '15 minutes'};
export const PASSWORD_RESET_RATE_LIMIT = {max: 30, timeWindow: '15 minutes'};

type LimitOptions = Parameters<HttpServer['createRateLimit']>[0];

interface AttemptLimiter {
  /** Throws `rate_limited` at the first limit that is exceeded; the later limits do not count that attempt. */
  countAttempt(request: FastifyRequest): Promise<void>;
  refundAttempt(request: FastifyRequest): Promise<void>;
}

function getRequestEmail(request: FastifyRequest): string {
  return (request.body as {email: string}).email;
}

function createAttemptLimiter(
  api: HttpServer,
  limits: LimitOptions[],
): AttemptLimiter {
  const limiters = limits.map(options => api.createRateLimit(options));
  return {
    async countAttempt(request) {
      for (const applyLimit of limiters) {
        const limit = await applyLimit(request);
        if (!limit.isAllowed && limit.isExceeded) {
          throw new ApiError(
            'rate_limited',
            `The limit of ${limit.max} attempts is reached; retry in ${limit.ttlInSeconds} seconds`,
          );
        }
      }
    },
    async refundAttempt(request) {
      for (const applyLimit of limiters) {
        await applyLimit(request, {refund: true});
      }
    },
  };
}

/** One IP address can use only a fifth of an account's attempts, so a single attacker cannot lock its owner out. */
export function createSignInLimiter(api: HttpServer): AttemptLimiter {
  return createAttemptLimiter(api, [
    {
      max: 10,
      timeWindow: '15 minutes',
      keyGenerator: request =>
        `${normalizeIP(request.ip)} ${getRequestEmail(request)}`,
    },
    {max: 50, timeWindow: '15 minutes', keyGenerator: getRequestEmail},
  ]);
}

/** The window is no longer than a reset token's lifetime, so a user whose limit is used up has a valid link. */
export function createPasswordResetLimiter(api: HttpServer): AttemptLimiter {
  return createAttemptLimiter(api, [
    {max: 5, timeWindow: '1 hour', keyGenerator: getRequestEmail},
  ]);
}

/** Keeps the holder of a stolen session from guessing its password. */
export function createPasswordCheckLimiter(api: HttpServer): AttemptLimiter {
  return createAttemptLimiter(api, [
    {
      max: 10,
      timeWindow: '15 minutes',
      keyGenerator: request => request.session.userId,
    },
  ]);
}
