import type { Store } from '../../models/common/store';
import type { Unsubscribe } from '../device/capabilities';
import { device } from '../device/device';

/**
 * Loads a record from the device's drafts and writes each change back. Stopping empties it in memory,
 * so the next person to sign in finds nothing of it. `revive` adjusts each value as it is loaded.
 */
export function keepStored<T>(
  record: Store<Record<string, T>>,
  key: string,
  revive: (value: T) => T = (value) => value,
): Unsubscribe {
  let stopped = false;
  let unsubscribe: Unsubscribe | undefined;
  const report = (error: unknown): void => device.crashReports.record(error);

  function save(): void {
    const isEmpty = Object.keys(record.get()).length === 0;
    (isEmpty ? device.drafts.remove(key) : device.drafts.set(key, JSON.stringify(record.get()))).catch(
      report,
    );
  }

  async function load(): Promise<void> {
    const stored = JSON.parse((await device.drafts.get(key)) ?? '{}') as Record<string, T>;
    if (stopped) return;
    const revived = Object.entries(stored).map(([name, value]) => [name, revive(value)] as const);
    const changedMeanwhile = Object.keys(record.get()).length > 0;
    record.set({ ...Object.fromEntries(revived), ...record.get() });
    unsubscribe = record.subscribe(save);
    if (changedMeanwhile) save();
  }

  load().catch(report);
  return () => {
    stopped = true;
    unsubscribe?.();
    record.set({});
  };
}
