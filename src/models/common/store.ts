/** A value outside React that views can watch with `useStore`. */
export interface Store<T> {
  get: () => T;
  set: (value: T) => void;
  subscribe: (listener: () => void) => () => void;
}

export function createStore<T>(initial: T): Store<T> {
  let current = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => current,
    set(value) {
      if (Object.is(value, current)) return;
      current = value;
      for (const listener of [...listeners]) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Sets one entry of a stored record, or removes it when given nothing. */
export function setEntry<T>(store: Store<Record<string, T>>, key: string, value?: T): void {
  const { [key]: old, ...rest } = store.get();
  if (value !== old) store.set(value === undefined ? rest : { ...store.get(), [key]: value });
}
