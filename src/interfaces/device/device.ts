import type { Device } from './capabilities';
import { webDevice } from './web/webDevice';

/** This device's capabilities. Read it when you need it, not while a module loads: `startDevice` sets it. */
export let device: Device = webDevice;

/** Runs once, before anything renders. */
export async function startDevice(): Promise<void> {
  await device.privacyScreen.enable();
}
