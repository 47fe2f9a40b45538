import type {Unsubscribe} from '../subscription';

interface BufferedEmitter<Value> {
  emit(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

/** Values that are emitted while nothing listens go to the next subscriber. */
export function createBufferedEmitter<Value>(): BufferedEmitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  const bufferedValues: Value[] = [];

  return {
    emit(value) {
      if (listeners.size === 0) {
        bufferedValues.push(value);
      }
      listeners.forEach(listener => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      bufferedValues.splice(0).forEach(value => listener(value));
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
