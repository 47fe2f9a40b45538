import type {AppLifecycle, NetworkMonitor} from '@core/device';
import {createEmitter} from './emitter';

/** It reports a state and blocks no request. */
export interface FakeNetwork extends NetworkMonitor {
  isConnected(): boolean;
  setConnected(isConnected: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const changes = createEmitter<boolean>();
  let isConnected = true;
  return {
    isConnected: () => isConnected,
    setConnected(value) {
      isConnected = value;
      changes.emit(value);
    },
    onChange(listener) {
      Promise.resolve().then(() => listener(isConnected));
      return changes.subscribe(listener);
    },
  };
}

export interface FakeLifecycle extends AppLifecycle {
  setActive(isActive: boolean): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const changes = createEmitter<boolean>();
  let isActive = true;
  return {
    isActive: () => isActive,
    setActive(value) {
      isActive = value;
      changes.emit(value);
    },
    onChange: changes.subscribe,
  };
}
