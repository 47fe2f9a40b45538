import type {SingleSignOn} from '@core/device';
import type {SsoTokens} from '@porchnote/contracts';
import {throwIfFailing, type Fallible} from './failure';

export interface FakeSingleSignOn extends SingleSignOn, Fallible {
  /** Null imitates a user who cancels. */
  tokens: SsoTokens | null;
}

export function createFakeSingleSignOn(): FakeSingleSignOn {
  const singleSignOn: FakeSingleSignOn = {
    tokens: {idToken: 'fake-id-token', accessToken: 'fake-access-token'},
    isFailing: false,
    async authorizeUser() {
      throwIfFailing(singleSignOn);
      return singleSignOn.tokens;
    },
  };
  return singleSignOn;
}
