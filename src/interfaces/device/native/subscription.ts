import type { PluginListenerHandle } from '@capacitor/core';
import type { Unsubscribe } from '../capabilities';

/** Plugins add listeners asynchronously; this lets one be removed before that has finished. */
export function subscription(...handles: Promise<PluginListenerHandle>[]): Unsubscribe {
  return () => {
    for (const handle of handles) void handle.then((listener) => listener.remove());
  };
}
