import {createAction, createSlice} from '@reduxjs/toolkit';

export type ConnectionState = 'connecting' | 'online' | 'offline';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: 'connecting' as ConnectionState,
  reducers: {
    markConnecting: (): ConnectionState => 'connecting',
    markOnline: (): ConnectionState => 'online',
    markOffline: (): ConnectionState => 'offline',
  },
  selectors: {selectConnectionState: state => state},
});

export const {markConnecting, markOffline, markOnline} =
  connectionSlice.actions;
export const {selectConnectionState} = connectionSlice.selectors;

export const reportConnectFailure = createAction(
  'connection/reportConnectFailure',
);
