import type {SsoTokens} from '@porchnote/contracts';
import axios from 'axios';
import type {FakeDevice} from '../../fakes/device';

const POPUP_POLL_INTERVAL_MS = 200;

async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await crypto.subtle.digest(
    'SHA-256',
    new TextEncoder().encode(codeVerifier),
  );
  return btoa(String.fromCharCode(...new Uint8Array(digest)))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

/** Resolves null if the popup is closed before oauth-callback.html posts its query. */
function waitForAuthorizationCode(popup: Window): Promise<string | null> {
  let code: string | null = null;
  window.onmessage = ({source, origin, data}) => {
    if (source === popup && origin === location.origin) {
      code = new URLSearchParams(data).get('code');
      popup.close();
    }
  };
  return new Promise(resolve => {
    const timer = setInterval(() => {
      if (popup.closed) {
        clearInterval(timer);
        resolve(code);
      }
    }, POPUP_POLL_INTERVAL_MS);
  });
}

async function authorizeInPopup(
  issuer: string,
  clientId: string,
): Promise<SsoTokens | null> {
  const {data: metadata} = await axios.get(
    `${issuer}/.well-known/openid-configuration`,
  );
  const client = {
    client_id: clientId,
    redirect_uri: `${location.origin}/oauth-callback.html`,
  };
  const codeVerifier = crypto.randomUUID() + crypto.randomUUID();
  const query = new URLSearchParams({
    ...client,
    response_type: 'code',
    scope: 'openid profile email phone',
    code_challenge: await createCodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
  });
  const popup = open(
    `${metadata.authorization_endpoint}?${query}`,
    '_blank',
    'width=420,height=560',
  );
  const code = popup && (await waitForAuthorizationCode(popup));
  if (!code) {
    return null;
  }
  const {data: tokens} = await axios.post(
    metadata.token_endpoint,
    new URLSearchParams({
      ...client,
      grant_type: 'authorization_code',
      code,
      code_verifier: codeVerifier,
    }),
  );
  return {idToken: tokens.id_token, accessToken: tokens.access_token};
}

export function connectSingleSignOn({singleSignOn}: FakeDevice): void {
  singleSignOn.authorizeUser = ({issuer, clientId}) =>
    authorizeInPopup(issuer, clientId);
}
