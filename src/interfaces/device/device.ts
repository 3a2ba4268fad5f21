import type { Device } from './capabilities';
import { webDevice } from './web/webDevice';

/** This device's capabilities. Read it when you need it, not while a module loads: `startDevice` sets it. */
export let device: Device = webDevice;

const AFTER_FIRST_SCREEN_MS = 3_000;

/** The service worker caches the app's own code, and nothing else. A private window may have none. */
function keepCodeOffline(): void {
  if ('serviceWorker' in navigator)
    navigator.serviceWorker.register('/sw.js').catch(device.crashReports.record);
}

/** A phone's bridge defines this before the app starts. */
export function onPhone(): boolean {
  return 'Capacitor' in window;
}

/** Runs once, before anything renders. */
export async function startDevice(): Promise<void> {
  // A browser is spared Capacitor's code altogether.
  if (onPhone()) device = await (await import('./native/nativeDevice')).openNativeDevice();
  else if (import.meta.env.PROD) setTimeout(keepCodeOffline, AFTER_FIRST_SCREEN_MS);
  await device.privacyScreen.enable();
}
