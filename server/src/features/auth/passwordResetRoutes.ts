import {endpoints} from '@porchnote/contracts';
import type {HttpServer, ServerContext} from '../../context';
import {ApiError, requireIntegration} from '../../errors';
import {enqueueJob} from '../../jobs/enqueueJob';
import {getRequestPlatform} from '../../plugins/authentication';
import {sendPasswordResetJob} from './jobs';
import {
  createPasswordResetLimiter,
  PASSWORD_RESET_RATE_LIMIT,
} from './rateLimits';
import {resetPassword} from './resetPassword';
import {startSession} from './sessions';

const MAX_SEND_ATTEMPTS = 6;

export function registerPasswordResetRoutes(
  api: HttpServer,
  context: ServerContext,
): void {
  const {database, integrations} = context;
  const emailLimiter = createPasswordResetLimiter(api);

  api.route({
    ...endpoints.requestPasswordReset,
    config: {rateLimit: PASSWORD_RESET_RATE_LIMIT},
    async handler(request, reply) {
      requireIntegration(integrations.emailSender, 'SMTP_URL');
      await emailLimiter.countAttempt(request);
      // The job looks the account up, so this request takes the same time for any email.
      await enqueueJob(
        database,
        sendPasswordResetJob,
        request.body,
        MAX_SEND_ATTEMPTS,
      );
      return reply.status(204).send(null);
    },
  });

  api.route({
    ...endpoints.confirmPasswordReset,
    config: {rateLimit: PASSWORD_RESET_RATE_LIMIT},
    async handler(request) {
      const {resetToken, password} = request.body;
      const user = await resetPassword(context, resetToken, password);
      if (!user) {
        throw new ApiError(
          'reset_token_expired',
          'resetToken is unknown, expired or used',
        );
      }
      return startSession(database, user, getRequestPlatform(request));
    },
  });
}
