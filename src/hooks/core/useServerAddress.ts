import { answersAt, markReachable, outdated } from '../../interfaces/api/connection';
import { device } from '../../interfaces/device/device';
import { invalid } from '../../models/common/errors';
import { createStore } from '../../models/common/store';
import { queryClient } from './queryClient';
import { useStore } from './useStore';

const changes = createStore(0);

interface ServerChoice {
  /** Empty in a browser, and null on a phone that has not been told yet. */
  address: string | null;
  changeable: boolean;
  /** The server needs a newer app than this one. */
  outdated: boolean;
  connect: (origin: string) => Promise<void>;
  /** Returns to the first-launch screen. Only for someone who is signed out. */
  forget: () => Promise<void>;
}

async function change(origin: string | null): Promise<void> {
  // One server's tokens must never be sent to another.
  await Promise.all([device.secureStorage.clear(), device.cache.clear(), device.drafts.clear()]);
  await device.serverAddress.set(origin);
  queryClient.clear();
  outdated.set(false);
  markReachable();
  changes.set(changes.get() + 1);
}

async function connect(origin: string): Promise<void> {
  if (!(await answersAt(origin)))
    throw invalid({ address: 'No practice answered there. Check the address and your connection.' });
  await change(origin);
}

export function useServerAddress(): ServerChoice {
  useStore(changes);
  return {
    address: device.serverAddress.get(),
    changeable: device.serverAddress.changeable,
    outdated: useStore(outdated),
    connect,
    forget: () => change(null),
  };
}
