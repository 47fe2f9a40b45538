import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {AppLifecycle, NetworkMonitor} from '../systemState';

export function createNetworkMonitor(): NetworkMonitor {
  // The default reachability check polls a Google URL.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    onChange: listener =>
      NetInfo.addEventListener(({isConnected}) =>
        listener(isConnected ?? true),
      ),
  };
}

export const lifecycle: AppLifecycle = {
  isActive: () => AppState.currentState === 'active',
  onChange(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
