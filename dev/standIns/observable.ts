import { useSyncExternalStore } from 'react';

export interface Observable<Value> {
  getValue(): Value;
  setValue(value: Value): void;
  /** Returns a function that removes `listener`. */
  addListener(listener: (value: Value) => void): () => void;
}

export function createObservable<Value>(
  initialValue: Value,
): Observable<Value> {
  let currentValue = initialValue;
  const listeners = new Set<(value: Value) => void>();
  return {
    getValue: () => currentValue,
    setValue(value) {
      if (value !== currentValue) {
        currentValue = value;
        listeners.forEach(listener => listener(value));
      }
    },
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.addListener, observable.getValue);
}
