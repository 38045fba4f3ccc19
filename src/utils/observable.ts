/** A changing value in the form that React's `useSyncExternalStore` reads. */
export type Observable<Value> = {
  getValue(): Value;
  subscribe(listener: () => void): () => void;
};

export type WritableObservable<Value> = Observable<Value> & { setValue(value: Value): void };

export function createObservable<Value>(initialValue: Value): WritableObservable<Value> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;

  return {
    getValue: () => currentValue,
    setValue: (value) => {
      if (value === currentValue) return;
      currentValue = value;
      listeners.forEach((listener) => listener());
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
