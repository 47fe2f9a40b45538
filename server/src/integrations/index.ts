import type {Config} from '../config';
import type {SocketServer} from '../plugins/sockets';
import {createSmtpEmailSender, type EmailSender} from './email';
import {
  createOidcIdentityProvider,
  type IdentityProvider,
} from './identityProvider';
import type {ListingFeed} from './listingFeed/listingFeed';
import {createResoListingFeed} from './listingFeed/resoListingFeed';
import {createDiskMediaStorage, type MediaStorage} from './mediaStorage';
import {createSocketPushSender, type PushSender} from './push';
import {createGatewaySmsSender, type SmsSender} from './sms';
import {createHttpTranscriber, type Transcriber} from './transcriber';

/** Null means that the operator has not configured the integration. */
export interface Integrations {
  createPushSender: (sockets: SocketServer) => PushSender;
  emailSender: EmailSender | null;
  identityProvider: IdentityProvider | null;
  listingFeed: ListingFeed | null;
  mediaStorage: MediaStorage;
  smsSender: SmsSender | null;
  transcriber: Transcriber | null;
}

export function createIntegrations(config: Config): Integrations {
  const emailFrom =
    config.EMAIL_FROM ??
    `Porchnote <no-reply@${new URL(config.PUBLIC_URL).hostname}>`;
  return {
    createPushSender: createSocketPushSender,
    emailSender: config.SMTP_URL
      ? createSmtpEmailSender(config.SMTP_URL, emailFrom)
      : null,
    identityProvider:
      config.OIDC_ISSUER && config.OIDC_CLIENT_ID
        ? createOidcIdentityProvider(config.OIDC_ISSUER, config.OIDC_CLIENT_ID)
        : null,
    listingFeed: config.LISTING_FEED_URL
      ? createResoListingFeed({
          url: config.LISTING_FEED_URL,
          token: config.LISTING_FEED_TOKEN,
          ratingField: config.LISTING_RATING_FIELD,
        })
      : null,
    mediaStorage: createDiskMediaStorage(config.MEDIA_DIRECTORY),
    smsSender: config.SMS_GATEWAY_URL
      ? createGatewaySmsSender(config.SMS_GATEWAY_URL, config.SMS_GATEWAY_TOKEN)
      : null,
    transcriber: config.TRANSCRIPTION_URL
      ? createHttpTranscriber(config.TRANSCRIPTION_URL, config.EXTRACTION_URL)
      : null,
  };
}
