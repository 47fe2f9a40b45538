import {selectKeychainState, selectSessionToken} from '@core/session';
import {selectIsHydrated, type SyncState} from '@core/sync';

type StartupState = 'loading' | 'locked' | 'signedOut' | 'signedIn';

export function selectStartupState(state: SyncState): StartupState {
  const keychainState = selectKeychainState(state);
  if (keychainState !== 'read') {
    return keychainState === 'locked' ? 'locked' : 'loading';
  }
  if (selectSessionToken(state) === null) {
    return 'signedOut';
  }
  return selectIsHydrated(state) ? 'signedIn' : 'loading';
}
