import {endpoints, type User} from '@porchnote/contracts';
import {and, eq} from 'drizzle-orm';
import type {HttpServer, ServerContext} from '../../context';
import type {Database} from '../../database/connection';
import {users} from '../../database/schema';
import {requireIntegration} from '../../errors';
import type {Identity} from '../../integrations/identityProvider';
import {getRequestPlatform} from '../../plugins/authentication';
import {createAccount, userColumns} from './accounts';
import {SIGN_IN_RATE_LIMIT, SIGN_UP_RATE_LIMIT} from './rateLimits';
import {startSession} from './sessions';

async function findUserByIdentity(
  database: Database,
  {issuer, subject}: Identity,
): Promise<User | undefined> {
  const [user] = await database
    .select(userColumns)
    .from(users)
    .where(and(eq(users.oidcIssuer, issuer), eq(users.oidcSubject, subject)));
  return user;
}

export function registerSsoRoutes(
  api: HttpServer,
  context: ServerContext,
): void {
  const {database} = context;
  const {identityProvider} = context.integrations;

  api.route({
    ...endpoints.signInWithSso,
    config: {rateLimit: SIGN_IN_RATE_LIMIT},
    async handler(request) {
      const {idToken, accessToken} = request.body;
      const provider = requireIntegration(identityProvider, 'OIDC_ISSUER');
      const identity = await provider.verifyIdToken(idToken);
      const user = await findUserByIdentity(database, identity);
      return user
        ? startSession(database, user, getRequestPlatform(request))
        : {profile: await provider.completeProfile(identity, accessToken)};
    },
  });

  api.route({
    ...endpoints.signUpWithSso,
    config: {rateLimit: SIGN_UP_RATE_LIMIT},
    async handler(request, reply) {
      const {role, name, email, phone, inviteToken, idToken} = request.body;
      const provider = requireIntegration(identityProvider, 'OIDC_ISSUER');
      const {issuer, subject} = await provider.verifyIdToken(idToken);
      const session = await createAccount(
        context,
        {
          role,
          name,
          email,
          phone,
          authProvider: 'oidc',
          oidcIssuer: issuer,
          oidcSubject: subject,
        },
        {inviteToken, platform: getRequestPlatform(request)},
      );
      return reply.status(201).send(session);
    },
  });
}
