import { useSyncExternalStore } from 'react';

// The height keeps a phone on its side in the one-pane layout.
const wide = matchMedia('(min-width: 48em) and (min-height: 32em)');

function subscribe(listener: () => void): () => void {
  wide.addEventListener('change', listener);
  return () => wide.removeEventListener('change', listener);
}

/** True from tablet width up, where a tab's list stays beside the open screen. */
export function useWide(): boolean {
  return useSyncExternalStore(subscribe, () => wide.matches);
}
