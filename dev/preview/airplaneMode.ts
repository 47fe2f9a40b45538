import {AIRPLANE_MODE_KEY} from './storageKeys';

export function isAirplaneModeOn(): boolean {
  return sessionStorage.getItem(AIRPLANE_MODE_KEY) === 'true';
}

/** The phone's frame receives the change as a `storage` event. */
export function setAirplaneMode(isOn: boolean): void {
  sessionStorage.setItem(AIRPLANE_MODE_KEY, String(isOn));
}
