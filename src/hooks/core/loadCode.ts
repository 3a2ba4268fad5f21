import { delay } from 'es-toolkit';
import { reloadIfUpgraded } from '../../interfaces/device/web/upgrade';

/** Someone may refuse the reload to keep their typing, so the wait for it ends. */
const RELOAD_MS = 10_000;

/** Fetches part of the app. If an upgrade has removed it, the new version loads in place of an error. */
export async function loadCode<T>(load: () => Promise<T>): Promise<T> {
  try {
    return await load();
  } catch (error) {
    if (await reloadIfUpgraded()) await delay(RELOAD_MS);
    throw error;
  }
}
