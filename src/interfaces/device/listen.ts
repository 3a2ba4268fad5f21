import type { Unsubscribe } from './capabilities';

export function listen(target: EventTarget, events: string[], listener: (event: Event) => void): Unsubscribe {
  const listening = new AbortController();
  for (const event of events) target.addEventListener(event, listener, { signal: listening.signal });
  return () => listening.abort();
}
