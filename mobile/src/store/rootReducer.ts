import {deviceStateSlice} from '@core/device';
import {expireSession, sessionSlice, signIn, signOut} from '@core/session';
import {SYNC_SLICES, type SyncState} from '@core/sync';
import {combineSlices, isAnyOf, type UnknownAction} from '@reduxjs/toolkit';

const combinedReducer = combineSlices(
  deviceStateSlice,
  sessionSlice,
  ...SYNC_SLICES,
);
const isSessionBoundary = isAnyOf(signIn, signOut, expireSession);

/** Resets every slice that belongs to a login session when one starts or ends. */
export function reduceRootState(
  state: SyncState | undefined,
  action: UnknownAction,
): SyncState {
  const keptState =
    state && isSessionBoundary(action)
      ? {deviceState: state.deviceState, session: state.session}
      : state;
  return combinedReducer(keptState, action);
}
