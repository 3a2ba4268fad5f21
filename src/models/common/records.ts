import type { Store } from './store';

/** Sets one entry of a stored record, or removes it when given nothing. */
export function setEntry<T>(store: Store<Record<string, T>>, key: string, value?: T): void {
  const { [key]: old, ...rest } = store.get();
  if (value !== old) store.set(value === undefined ? rest : { ...store.get(), [key]: value });
}
