import {
  createAction,
  createSlice,
  type Dispatch,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {Device} from './Device';
import type {Unsubscribe} from './subscription';

export const deviceStateSlice = createSlice({
  name: 'deviceState',
  initialState: {isAppActive: false, isNetworkConnected: false},
  reducers: {
    setAppActive(state, {payload}: PayloadAction<boolean>) {
      state.isAppActive = payload;
    },
    setNetworkConnected(state, {payload}: PayloadAction<boolean>) {
      state.isNetworkConnected = payload;
    },
  },
  selectors: {
    selectIsAppActive: state => state.isAppActive,
    selectIsNetworkConnected: state => state.isNetworkConnected,
  },
});

export const {setAppActive, setNetworkConnected} = deviceStateSlice.actions;
export const {selectIsAppActive, selectIsNetworkConnected} =
  deviceStateSlice.selectors;

/** Ends every backoff delay. Dispatched when the network returns or the app comes to the foreground. */
export const skipBackoff = createAction('deviceState/skipBackoff');

export function observeDeviceState(
  {lifecycle, network}: Device,
  dispatch: Dispatch,
): Unsubscribe {
  function dispatchChange(action: PayloadAction<boolean>): void {
    dispatch(action);
    if (action.payload) {
      dispatch(skipBackoff());
    }
  }

  dispatch(setAppActive(lifecycle.isActive()));
  const subscriptions = [
    lifecycle.onChange(isActive => dispatchChange(setAppActive(isActive))),
    network.onChange(isConnected =>
      dispatchChange(setNetworkConnected(isConnected)),
    ),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
