import {endpoints} from '@porchnote/contracts';
import {
  afterAll,
  afterEach,
  beforeEach,
  describe,
  expect,
  test,
  vi,
} from 'vitest';
import {createHttpClient} from '../../../dev/httpClient';
import {
  DEV_IDENTITIES,
  startIdentityProvider,
} from '../../../dev/identityProvider';
import {users} from '../../../server/src/database/schema';
import {createOidcIdentityProvider} from '../../../server/src/integrations/identityProvider';
import {createClient} from '../../support/fixtures';
import {startStubServer} from '../../support/stubServer';
import {startTestServer} from '../../support/testServer';
import {createInvite} from '../invites/helpers';
import {authorizeIdentity} from './authorizationFlow';

const [{subject, ...profile}, otherIdentity] = DEV_IDENTITIES;
const EMPTY_PROFILE = {name: null, email: null, phone: null};

const provider = await startIdentityProvider({port: 0, redirectUris: []});
const {issuer, clientId} = provider;
const server = await startTestServer({
  variables: {OIDC_ISSUER: issuer, OIDC_CLIENT_ID: clientId},
});
const tokens = await authorizeIdentity(provider, subject);
const otherTokens = await authorizeIdentity(provider, otherIdentity.subject);

// The provider has few identities, so each test starts with all of them unregistered.
beforeEach(async () => {
  await server.database.update(users).set({email: null, oidcSubject: null});
});
afterAll(() => provider.stop());

function requestSsoSignIn(body = tokens) {
  return server.anonymous.sendRequest(endpoints.signInWithSso, {body});
}

function requestSsoSignUp(fields = {}) {
  return server.anonymous.sendRequest(endpoints.signUpWithSso, {
    body: {role: 'agent', ...tokens, ...profile, ...fields},
  });
}

test('a new identity gets its profile from the userinfo endpoint', async () => {
  expect((await requestSsoSignIn()).body).toEqual({profile});
});

test.each([
  ['is missing', undefined],
  ['is refused', 'revoked'],
  ['belongs to another subject', otherTokens.accessToken],
])(
  'the profile stays empty when accessToken %s',
  async (_description, accessToken) => {
    const {body} = await requestSsoSignIn({...tokens, accessToken});

    expect(body).toEqual({profile: EMPTY_PROFILE});
  },
);

test('sign-up stores the confirmed profile', async () => {
  expect(await requestSsoSignUp({name: 'Nora L.'})).toMatchObject({
    status: 201,
    body: {
      user: {...profile, name: 'Nora L.', role: 'agent', authProvider: 'oidc'},
    },
  });
});

test('a registered identity signs in to its account', async () => {
  const {
    body: {user},
  } = await requestSsoSignUp({email: 'different@example.com'});

  expect((await requestSsoSignIn()).body.user).toEqual(user);
});

test('a second sign-up of one identity answers 409', async () => {
  await requestSsoSignUp();

  const {body} = await requestSsoSignUp({email: 'second@example.com'});

  expect(body.code).toBe('conflict');
});

test('an account with the same email is not linked', async () => {
  await createClient(server, {email: profile.email});

  expect((await requestSsoSignIn()).body).toEqual({profile});
  expect((await requestSsoSignUp()).body.code).toBe('email_taken');
});

test('an account with the same subject at another issuer is not linked', async () => {
  await createClient(server, {
    oidcIssuer: 'https://other.example',
    oidcSubject: subject,
  });

  expect((await requestSsoSignIn()).body).toEqual({profile});
});

test('the identity of a deleted account is new again', async () => {
  const {
    body: {sessionToken},
  } = await requestSsoSignUp();

  await createHttpClient(server.url, sessionToken).callEndpoint(
    endpoints.deleteCurrentUser,
  );

  expect((await requestSsoSignIn()).body).toEqual({profile});
});

test('sign-up with an invalid idToken answers 401', async () => {
  expect(await requestSsoSignUp({idToken: 'not.a.jwt'})).toMatchObject({
    status: 401,
    body: {code: 'invalid_id_token'},
  });
});

test('acceptance check 3: single sign-on through an invite makes a member and pushes the agent', async () => {
  const {agent, inviteToken} = await createInvite(server);
  await agent.callEndpoint(endpoints.setPushToken, {
    body: {pushToken: 'agent-phone'},
  });

  await requestSsoSignUp({inviteToken});

  const {collaborations} = await agent.callEndpoint(
    endpoints.listCollaborations,
  );
  expect(collaborations).toMatchObject([
    {memberState: 'member', otherMember: {name: profile.name}},
  ]);
  expect(server.senders.push.messages).toMatchObject([
    {pushToken: 'agent-phone', type: 'invite_joined'},
  ]);
});

describe('verifyIdToken', () => {
  afterEach(() => vi.useRealTimers());

  function verifyIdToken({
    issuerUrl = issuer,
    audience = clientId,
    idToken = tokens.idToken,
  } = {}) {
    return createOidcIdentityProvider(issuerUrl, audience).verifyIdToken(
      idToken,
    );
  }

  test('accepts OIDC_ISSUER with a trailing slash', async () => {
    expect(await verifyIdToken({issuerUrl: `${issuer}/`})).toMatchObject({
      issuer,
      subject,
    });
  });

  test("rejects another token's signature", async () => {
    const idToken = tokens.idToken.replace(
      /[^.]+$/,
      otherTokens.idToken.split('.')[2],
    );

    await expect(verifyIdToken({idToken})).rejects.toThrow(
      'idToken is invalid: signature verification failed',
    );
  });

  test('rejects another audience', async () => {
    await expect(verifyIdToken({audience: 'other-app'})).rejects.toThrow(
      'idToken is invalid: unexpected "aud"',
    );
  });

  test('rejects another issuer that has the same keys', async () => {
    const stub = await startStubServer({
      body: {issuer: 'https://other.example', jwks_uri: `${issuer}/jwks`},
    });

    await expect(verifyIdToken({issuerUrl: stub.url})).rejects.toThrow(
      'idToken is invalid: unexpected "iss"',
    );
  });

  test('rejects an expired token', async () => {
    vi.setSystemTime(Date.now() + 2 * 3_600_000);

    await expect(verifyIdToken()).rejects.toThrow('idToken is invalid: "exp"');
  });

  test('reports a failed discovery as unavailable', async () => {
    const stub = await startStubServer({status: 502});

    await expect(verifyIdToken({issuerUrl: stub.url})).rejects.toMatchObject({
      code: 'unavailable',
    });
  });

  test('reports a failed key download as unavailable', async () => {
    const keyServer = await startStubServer({status: 502});
    const stub = await startStubServer({
      body: {issuer, jwks_uri: keyServer.url},
    });

    await expect(verifyIdToken({issuerUrl: stub.url})).rejects.toMatchObject({
      code: 'unavailable',
    });
  });
});
