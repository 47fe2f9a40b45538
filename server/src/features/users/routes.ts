import {endpoints} from '@porchnote/contracts';
import {eq} from 'drizzle-orm';
import type {HttpServer, ServerContext} from '../../context';
import {users} from '../../database/schema';
import {userColumns} from '../auth/accounts';
import {createPasswordCheckLimiter} from '../auth/rateLimits';
import {deleteAccount} from './deleteAccount';
import {updateProfile} from './updateProfile';

export function registerUserRoutes(
  api: HttpServer,
  context: ServerContext,
): void {
  const passwordLimiter = createPasswordCheckLimiter(api);

  api.route({
    ...endpoints.getCurrentUser,
    async handler({session}) {
      const [user] = await context.database
        .select(userColumns)
        .from(users)
        .where(eq(users.id, session.userId));
      return user!;
    },
  });

  api.route({
    ...endpoints.updateCurrentUser,
    async handler(request) {
      if (request.body.password) {
        await passwordLimiter.countAttempt(request);
      }
      return updateProfile(context, request.session.userId, request.body);
    },
  });

  api.route({
    ...endpoints.deleteCurrentUser,
    async handler({session}, reply) {
      await deleteAccount(context, session.userId);
      return reply.status(204).send(null);
    },
  });
}
