import { AppError, NEEDS_CONNECTION } from '../../models/common/errors';
import { createStore } from '../../models/common/store';
import { API_PREFIX } from '../contract/endpoint';
import { device } from '../device/device';

const PROBE_EVERY_MS = 3_000;
const PROBE_TIMEOUT_MS = 5_000;

/** False while the device has no network, or has one but the server does not answer. */
export const online = createStore(true);

/** Set when the server says that this version of the app is too old for it. */
export const outdated = createStore(false);

export function needsConnection(): AppError {
  return new AppError(0, 'offline', NEEDS_CONNECTION);
}

export function serverUrl(path = ''): string {
  return (device.serverAddress.get() ?? '') + path;
}

let probeTimer: ReturnType<typeof setTimeout> | undefined;

export function markReachable(): void {
  clearTimeout(probeTimer);
  online.set(device.network.isConnected());
}

export function markUnreachable(): void {
  online.set(false);
  clearTimeout(probeTimer);
  if (device.network.isConnected()) probeTimer = setTimeout(() => void checkConnection(), PROBE_EVERY_MS);
}

/** Whether a healthy server of this product answers at an origin. */
export function answersAt(origin: string): Promise<boolean> {
  return fetch(`${origin}${API_PREFIX}/health`, { signal: AbortSignal.timeout(PROBE_TIMEOUT_MS) }).then(
    ({ ok }) => ok,
    () => false,
  );
}

/** Asks the server whether it is there, now rather than at the next probe. */
export async function checkConnection(): Promise<void> {
  if (await answersAt(serverUrl())) markReachable();
  else markUnreachable();
}

export function watchConnection(): void {
  online.set(device.network.isConnected());
  device.network.onChange((connected) => (connected ? void checkConnection() : markUnreachable()));
}
