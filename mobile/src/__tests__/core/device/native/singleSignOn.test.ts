import {createSingleSignOn} from '@core/device/native/singleSignOn';
import {authorize, type AuthorizeResult} from 'react-native-app-auth';

jest.mock('react-native-app-auth', () => ({authorize: jest.fn()}));

const PROVIDER = {issuer: 'https://id.example.com', clientId: 'porchnote'};
const {authorizeUser} = createSingleSignOn({isHttpAllowed: false});

beforeEach(() => {
  jest.mocked(authorize).mockResolvedValue({
    idToken: 'id',
    accessToken: 'access',
    refreshToken: 'refresh',
  } as AuthorizeResult);
});

test('requests the profile scopes with PKCE over HTTPS', async () => {
  await authorizeUser(PROVIDER);
  expect(authorize).toHaveBeenLastCalledWith({
    ...PROVIDER,
    redirectUrl: 'com.porchnote.app:/oauth-callback',
    scopes: ['openid', 'profile', 'email', 'phone'],
    usePKCE: true,
    dangerouslyAllowInsecureHttpRequests: false,
  });
});

test('resolves only the ID token and the access token', async () => {
  expect(await authorizeUser(PROVIDER)).toEqual({
    idToken: 'id',
    accessToken: 'access',
  });
});

test.each([
  ['authentication_failed', '(org.openid.appauth.general error -3.)'],
  ['authentication_error', 'User cancelled flow'],
  ['access_denied', 'Consent was declined'],
])('resolves null for the cancellation %s: %s', async (code, message) => {
  jest
    .mocked(authorize)
    .mockRejectedValue(Object.assign(new Error(message), {code}));
  expect(await authorizeUser(PROVIDER)).toBeNull();
});

test('rejects for a network error', async () => {
  const error = {code: 'authentication_error', message: 'Network error'};
  jest.mocked(authorize).mockRejectedValue(error);
  await expect(authorizeUser(PROVIDER)).rejects.toBe(error);
});
