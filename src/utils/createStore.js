/** Creates an observable value, with the interface of `useSyncExternalStore`. */
export function createStore(initialValue) {
  let value = initialValue;
  const listeners = new Set();
  return {
    getValue: () => value,
    setValue(nextValue) {
      if (nextValue !== value) {
        value = nextValue;
        listeners.forEach(listener => listener(value));
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
