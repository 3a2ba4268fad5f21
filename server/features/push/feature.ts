import { listDevices, registerDevice, removeDevice } from '../../../src/interfaces/contract/push';
import type { Feature } from '../../http/feature';
import { manualRoute, route } from '../../http/route';
import { pushWorker, sendersOf } from './alerts';
import { claimDevice, forgetDevice, ownDevices } from './devices';

export const pushFeature: Feature = {
  routes: [
    manualRoute(registerDevice, ({ platform, actor, body }) => claimDevice(platform, actor, body)),
    route(listDevices, async ({ tx }) => ({ items: await ownDevices(tx) })),
    route(removeDevice, ({ tx, params }) => forgetDevice(tx, params.id)),
  ],
  workers: [pushWorker],

  // Opened now, so that a wrong key stops the start and not the first alert.
  async start(platform) {
    const { android, ios } = await sendersOf(platform);
    return () => Promise.all([android?.close(), ios?.close()]);
  },
};
