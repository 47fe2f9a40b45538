import {generateKeyPairSync, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type {AddressInfo} from 'node:net';
import Provider, {interactionPolicy, type Configuration} from 'oidc-provider';

const CLIENT_ID = 'porchnote';
const LOGIN_PATH = '/interaction/';

export const APP_REDIRECT_URI = 'com.porchnote.app:/oauth-callback';

export const DEV_IDENTITIES = [
  {
    subject: 'nora',
    name: 'Nora Lindqvist',
    email: 'nora.lindqvist@example.com',
    phone: '+12065550181',
  },
  {
    subject: 'theo',
    name: 'Theo Okafor',
    email: 'theo.okafor@example.com',
    phone: '+12065550182',
  },
  {
    subject: 'ines',
    name: 'Inés Calderón',
    email: 'ines.calderon@example.com',
    phone: '+12065550183',
  },
];

const LOGIN_PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Dev identity provider</title>
<link rel="icon" href="data:,">
<style>
  body { max-width: 360px; margin: 32px auto; padding: 0 16px; background: #F3F4F6; font: 16px system-ui, sans-serif; }
  a { display: grid; gap: 2px; margin-top: 12px; padding: 16px; border-radius: 12px; background: white; color: #111827; text-decoration: none; }
</style>
<h1>Choose an account</h1>
<p>Dev identity provider</p>
${DEV_IDENTITIES.map(({subject, name, email}) => `<a href="?subject=${subject}"><b>${name}</b> ${email}</a>`).join('\n')}`;

interface DevIdentityProvider {
  issuer: string;
  clientId: string;
  stop(): Promise<void>;
}

/** Shows the login page on each authorization, so that two tabs of one browser can be two people. */
function createLoginPolicy(): interactionPolicy.Prompt[] {
  const {Check, Prompt} = interactionPolicy;
  const check = new Check(
    'choose_account',
    'An account must be chosen',
    ({oidc}) => !oidc.result?.login,
  );
  return [new Prompt({name: 'login', requestable: true}, check)];
}

function createConfiguration(redirectUris: string[]): Configuration {
  const {privateKey} = generateKeyPairSync('rsa', {modulusLength: 2048});
  return {
    clients: [
      {
        client_id: CLIENT_ID,
        application_type: 'native',
        token_endpoint_auth_method: 'none',
        redirect_uris: [APP_REDIRECT_URI, ...redirectUris],
      },
    ],
    clientBasedCORS: (_context, origin) =>
      redirectUris.some(uri => new URL(uri).origin === origin),
    claims: {profile: ['name'], email: ['email'], phone: ['phone_number']},
    cookies: {keys: [randomUUID()]},
    features: {devInteractions: {enabled: false}},
    interactions: {policy: createLoginPolicy()},
    jwks: {keys: [privateKey.export({format: 'jwk'})]},
    ttl: {
      AccessToken: 3600,
      Grant: 3600,
      IdToken: 3600,
      Interaction: 3600,
      Session: 3600,
    },
    findAccount(_context, sub) {
      const identity = DEV_IDENTITIES.find(({subject}) => subject === sub);
      return (
        identity && {
          accountId: sub,
          claims: () => ({
            sub,
            name: identity.name,
            email: identity.email,
            phone_number: identity.phone,
          }),
        }
      );
    },
  };
}

async function handleLogin(
  provider: Provider,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const accountId = new URL(request.url!, provider.issuer).searchParams.get(
    'subject',
  );
  if (!accountId) {
    response.setHeader('Content-Type', 'text/html').end(LOGIN_PAGE);
    return;
  }
  const grant = new provider.Grant({accountId, clientId: CLIENT_ID});
  grant.addOIDCScope('openid profile email phone');
  await provider.interactionFinished(request, response, {
    login: {accountId},
    consent: {grantId: await grant.save()},
  });
}

/** Starts a real OpenID provider with one public PKCE client. Port 0 picks a free port. */
export async function startIdentityProvider({
  port,
  redirectUris,
}: {
  port: number;
  redirectUris: string[];
}): Promise<DevIdentityProvider> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const issuer = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const provider = new Provider(issuer, createConfiguration(redirectUris));
  const handleProtocolRequest = provider.callback();

  server.on('request', (request, response) =>
    request.url?.startsWith(LOGIN_PATH)
      ? handleLogin(provider, request, response).catch(() =>
          response.writeHead(400).end('This sign-in has expired. Start again.'),
        )
      : handleProtocolRequest(request, response),
  );
  return {
    issuer,
    clientId: CLIENT_ID,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
