import type {SsoTokens} from '@porchnote/contracts';

export interface SingleSignOn {
  /** Runs the OpenID Connect flow with PKCE in the system browser. Resolves null when the user cancels. */
  authorizeUser(provider: {
    issuer: string;
    clientId: string;
  }): Promise<SsoTokens | null>;
}
