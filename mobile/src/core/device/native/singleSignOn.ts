import {authorize} from 'react-native-app-auth';
import type {SingleSignOn} from '../singleSignOn';
import {parseNativeError} from './nativeError';

// The scheme is also declared in android/app/build.gradle and ios/Porchnote/Info.plist.
const REDIRECT_URL = 'com.porchnote.app:/oauth-callback';
const SCOPES = ['openid', 'profile', 'email', 'phone'];
// AppAuth has no error code for a closed browser. These are its iOS and Android messages.
const CANCEL_MESSAGE_PATTERN =
  /org\.openid\.appauth\.general error -3\b|User cancelled flow/;

function isCancellation(error: unknown): boolean {
  const {code, message = ''} = parseNativeError(error) ?? {};
  return code === 'access_denied' || CANCEL_MESSAGE_PATTERN.test(message);
}

export function createSingleSignOn({
  isHttpAllowed,
}: {
  isHttpAllowed: boolean;
}): SingleSignOn {
  return {
    async authorizeUser({issuer, clientId}) {
      try {
        const {idToken, accessToken} = await authorize({
          issuer,
          clientId,
          redirectUrl: REDIRECT_URL,
          scopes: SCOPES,
          usePKCE: true,
          dangerouslyAllowInsecureHttpRequests: isHttpAllowed,
        });
        return {idToken, accessToken};
      } catch (error) {
        if (isCancellation(error)) {
          return null;
        }
        throw error;
      }
    },
  };
}
