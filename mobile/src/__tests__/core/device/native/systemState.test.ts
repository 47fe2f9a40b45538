import {createNetworkMonitor, lifecycle} from '@core/device/native/systemState';
import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {AppState} from 'react-native';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

const {addEventListener, configure} = jest.mocked(NetInfo);

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %p as %p', (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkMonitor().onChange(listener);
  addEventListener.mock.lastCall?.[0]({isConnected} as NetInfoState);
  expect(listener).toHaveBeenCalledWith(expected);
});

test('disables the third-party reachability check', () => {
  createNetworkMonitor();
  expect(configure.mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
] as const)('reports the app state %s as isActive %p', (state, expected) => {
  const listener = jest.fn();
  lifecycle.onChange(listener);
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
  expect(listener).toHaveBeenCalledWith(expected);
});
