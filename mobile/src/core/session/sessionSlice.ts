import type {Session, User} from '@porchnote/contracts';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** The part of the state that the keychain holds. */
export interface Credentials {
  /** A user without a `sessionToken` is one whose session expired. */
  user: User | null;
  sessionToken: string | null;
  /** Tokens of signed-out sessions that the server has yet to end. */
  unrevokedTokens: string[];
}

interface SessionState {
  keychainState: 'reading' | 'locked' | 'read';
  credentials: Credentials;
}

export const EMPTY_CREDENTIALS: Credentials = {
  user: null,
  sessionToken: null,
  unrevokedTokens: [],
};

const initialState: SessionState = {
  keychainState: 'reading',
  credentials: EMPTY_CREDENTIALS,
};

function replaceSession(
  {credentials}: SessionState,
  session: Session | null,
): void {
  if (credentials.sessionToken) {
    credentials.unrevokedTokens.push(credentials.sessionToken);
  }
  credentials.user = session?.user ?? null;
  credentials.sessionToken = session?.sessionToken ?? null;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    restoreCredentials: (
      _state,
      {payload}: PayloadAction<Credentials>,
    ): SessionState => ({keychainState: 'read', credentials: payload}),
    markKeychainLocked(state) {
      state.keychainState = 'locked';
    },
    signIn(state, {payload}: PayloadAction<Session>) {
      replaceSession(state, payload);
    },
    signOut(state, _action: PayloadAction<{userId: string}>) {
      replaceSession(state, null);
    },
    expireSession(state) {
      state.credentials.sessionToken = null;
    },
    setCurrentUser(state, {payload}: PayloadAction<User>) {
      state.credentials.user = payload;
    },
    confirmRevocation({credentials}, {payload}: PayloadAction<string>) {
      credentials.unrevokedTokens = credentials.unrevokedTokens.filter(
        token => token !== payload,
      );
    },
  },
  selectors: {
    selectKeychainState: state => state.keychainState,
    selectCredentials: state => state.credentials,
    selectSessionToken: state => state.credentials.sessionToken,
    selectUser: state => state.credentials.user,
  },
});

export const {
  confirmRevocation,
  expireSession,
  markKeychainLocked,
  restoreCredentials,
  setCurrentUser,
  signIn,
  signOut,
} = sessionSlice.actions;
export const {
  selectCredentials,
  selectKeychainState,
  selectSessionToken,
  selectUser,
} = sessionSlice.selectors;

export type SessionRootState = Parameters<typeof selectCredentials>[0];
