import {endpoints} from '@porchnote/contracts';
import {sql} from 'drizzle-orm';
import type {HttpServer, ServerContext} from '../../context';

export function registerHealthRoute(
  server: HttpServer,
  {database}: ServerContext,
): void {
  server.get('/health', {logLevel: 'warn'}, async () => {
    await database.execute(sql`select 1`);
    return {status: 'ok'};
  });
}

export function registerConfigRoute(
  api: HttpServer,
  {config, integrations}: ServerContext,
): void {
  api.route({
    ...endpoints.getServerConfig,
    handler: async () => ({
      isEmailAvailable: integrations.emailSender !== null,
      isSmsAvailable: integrations.smsSender !== null,
      isListingFeedAvailable: config.LISTING_FEED_URL !== undefined,
      isTranscriptionAvailable: integrations.transcriber !== null,
      singleSignOn:
        config.OIDC_ISSUER && config.OIDC_CLIENT_ID
          ? {issuer: config.OIDC_ISSUER, clientId: config.OIDC_CLIENT_ID}
          : null,
      supportEmail: config.SUPPORT_EMAIL ?? null,
      privacyPolicyUrl: config.PRIVACY_POLICY_URL ?? null,
    }),
  });
}
