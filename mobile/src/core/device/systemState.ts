import type {Unsubscribe} from './subscription';

export interface NetworkMonitor {
  /** Also reports the current state soon after subscribing. An unknown state counts as connected. */
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** True while the app is in the foreground of an unlocked phone. */
  isActive(): boolean;
  onChange(listener: (isActive: boolean) => void): Unsubscribe;
}
