export interface Store<Value> {
  getValue(): Value;
  /** Notifies the listeners only if a field of `nextValue` differs from the current value. */
  setValue(nextValue: Value): void;
  subscribe(listener: () => void): () => void;
}

export function createStore<Value extends object>(initialValue: Value): Store<Value> {
  let value = initialValue;
  const listeners = new Set<() => void>();

  return {
    getValue: () => value,
    setValue(nextValue) {
      const keys = Object.keys(nextValue) as (keyof Value)[];
      if (keys.every((key) => nextValue[key] === value[key])) return;
      value = nextValue;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
