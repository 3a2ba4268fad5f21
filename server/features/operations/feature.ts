import { getHealth, getReadiness, getSystemStatus } from '../../../src/interfaces/contract/operations';
import { backUpIfDue } from '../../backup/dailyBackup';
import { SYSTEM } from '../../db/actor';
import type { Feature } from '../../http/feature';
import { manualRoute } from '../../http/route';
import { scheduled } from '../../jobs/worker';
import { VERSION } from '../../packageFiles';

const ALIVE = { status: 'ok', version: VERSION } as const;
const KEY_RELOAD_MS = 10_000;

export const operationsFeature: Feature = {
  routes: [
    manualRoute(getHealth, () => Promise.resolve(ALIVE)),
    manualRoute(getReadiness, ({ platform }) =>
      platform.database.withActor(SYSTEM, () => Promise.resolve(ALIVE)),
    ),
    manualRoute(getSystemStatus, async ({ platform }) => (await import('./status')).systemStatusOf(platform)),
  ],

  workers: [scheduled('backup', '*/10 * * * *', backUpIfDue)],

  start({ keys, log }) {
    const reloading = setInterval(() => {
      try {
        keys.reload();
      } catch {
        log.error('the key file cannot be read; the keys in memory are still used');
      }
    }, KEY_RELOAD_MS);
    return () => clearInterval(reloading);
  },
};
