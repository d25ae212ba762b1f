/** Passes values to whoever is listening. */
export function makeChannel<Value>() {
  const listeners = new Set<(value: Value) => void>();

  return {
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    send(value: Value) {
      for (const listener of listeners) listener(value);
    },
    hasListeners: () => listeners.size > 0,
  };
}

export type Store<Value> = ReturnType<typeof makeStore<Value>>;

/** A channel that remembers its last value, and tells it to each new listener. */
export function makeStore<Value>(initial: Value) {
  const channel = makeChannel<Value>();
  let current = initial;

  return {
    get: () => current,
    set(value: Value) {
      current = value;
      channel.send(value);
    },
    subscribe(listener: (value: Value) => void) {
      listener(current);
      return channel.subscribe(listener);
    },
  };
}
