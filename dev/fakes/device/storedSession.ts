import type {Credentials} from '@core/session';
import type {Session} from '@porchnote/contracts';

interface StoredSession {
  secret: string;
  values: Record<string, string>;
}

/** Returns what the keychain and the key-value storage hold after a sign-in. */
export function serializeSession({user, sessionToken}: Session): StoredSession {
  const credentials: Credentials = {user, sessionToken, unrevokedTokens: []};
  return {secret: JSON.stringify(credentials), values: {isInstalled: 'true'}};
}
