import {hash, randomBytes} from 'node:crypto';
import {APP_REDIRECT_URI} from '../../../dev/identityProvider';

/** Returns a function that requests a URL with a browser's cookies and resolves its redirect target. */
function createRedirectFollower() {
  const cookies = [];
  return async function followRedirect(url) {
    const response = await fetch(url, {
      redirect: 'manual',
      headers: {Cookie: cookies.join('; ')},
    });
    cookies.push(
      ...response.headers.getSetCookie().map(cookie => cookie.split(';')[0]),
    );
    return new URL(response.headers.get('Location'), url);
  };
}

/** Runs the app's authorization code flow with PKCE, choosing `subject` on the login page. */
export async function authorizeIdentity({issuer, clientId}, subject) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const client = {client_id: clientId, redirect_uri: APP_REDIRECT_URI};
  const query = new URLSearchParams({
    ...client,
    response_type: 'code',
    scope: 'openid profile email phone',
    code_challenge: hash('sha256', codeVerifier, 'base64url'),
    code_challenge_method: 'S256',
  });

  const followRedirect = createRedirectFollower();
  const loginUrl = await followRedirect(`${issuer}/auth?${query}`);
  const resumeUrl = await followRedirect(`${loginUrl}?subject=${subject}`);
  const callbackUrl = await followRedirect(resumeUrl);

  const response = await fetch(`${issuer}/token`, {
    method: 'POST',
    body: new URLSearchParams({
      ...client,
      grant_type: 'authorization_code',
      code: callbackUrl.searchParams.get('code'),
      code_verifier: codeVerifier,
    }),
  });
  const tokens = await response.json();
  return {idToken: tokens.id_token, accessToken: tokens.access_token};
}
