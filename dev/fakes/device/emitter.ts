import type {Unsubscribe} from '@core/device';

interface Emitter<Value> {
  hasListeners(): boolean;
  emit(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export function createEmitter<Value>(): Emitter<Value> {
  let listeners: ((value: Value) => void)[] = [];
  return {
    hasListeners: () => listeners.length > 0,
    emit: value => listeners.forEach(listener => listener(value)),
    subscribe(listener) {
      listeners = [...listeners, listener];
      return () => {
        listeners = listeners.filter(other => other !== listener);
      };
    },
  };
}
