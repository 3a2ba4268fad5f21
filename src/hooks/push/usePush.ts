import { useEffect } from 'react';
import { call } from '../../interfaces/api/client';
import { listDevices, registerDevice, removeDevice } from '../../interfaces/contract/push';
import type { PushPermission } from '../../interfaces/device/capabilities';
import { device } from '../../interfaces/device/device';
import { AppError } from '../../models/common/errors';
import { createStore } from '../../models/common/store';
import type { PushDevice } from '../../models/push/device';
import { reportCrash } from '../core/deviceActions';
import { invalidate } from '../core/queryClient';
import { toastError } from '../core/toast';
import { useApiQuery } from '../core/useApiQuery';
import { useOnline } from '../core/useOnline';
import { inForeground } from '../core/usePageVisible';
import { useStore } from '../core/useStore';

const CHOICE_KEY = 'notifications';

/** What this sign-in has settled on this phone. */
interface Choice {
  off?: boolean;
  device_id?: string;
}

const state = createStore<(Choice & { permission: PushPermission }) | null>(null);

async function readChoice(): Promise<Choice> {
  return JSON.parse((await device.drafts.get(CHOICE_KEY)) ?? '{}') as Choice;
}

async function choose(change: Choice): Promise<void> {
  const choice = { ...(await readChoice()), ...change };
  await device.drafts.set(CHOICE_KEY, JSON.stringify(choice));
  state.set({ ...choice, permission: await device.push.permission() });
  void invalidate('push');
}

/** Brings the server into line with this phone. Senders are told when no alert can reach someone, so "off" matters too. */
async function reconcile(): Promise<void> {
  const [choice, permission] = await Promise.all([readChoice(), device.push.permission()]);
  state.set({ ...choice, permission });
  if (permission === 'granted' && !choice.off) return device.push.register();
  if (!choice.device_id) return;
  await call(removeDevice, { params: { id: choice.device_id } }).catch((error: AppError) => {
    if (error.status !== 404) throw error;
  });
  await choose({ device_id: undefined });
}

async function register(token: string): Promise<void> {
  const { platform } = device;
  if (platform === 'web' || (await readChoice()).off) return;
  const environment = import.meta.env.VITE_APNS_SANDBOX ? 'sandbox' : 'production';
  const { id } = await call(registerDevice, { body: { token, platform, environment } });
  await choose({ device_id: id });
}

// The next return to the app, or to a connection, tries again.
const reportUnexpected = (error: unknown): unknown => error instanceof AppError || reportCrash(error);

/** Registers this phone for notifications while they are allowed. */
export function usePushRegistration(locked: boolean): void {
  const foreground = useStore(inForeground);
  const ready = useOnline() && foreground && !locked;
  useEffect(() => {
    if (!ready) return;
    const stop = device.push.onToken((token) => void register(token).catch(reportUnexpected));
    reconcile().catch(reportUnexpected);
    return stop;
  }, [ready]);
}

export interface Notifications {
  /** Undefined until the device has been asked. */
  permission: PushPermission | undefined;
  on: boolean;
  /** True until someone has said yes or no. */
  undecided: boolean;
  fault: PushDevice['fault'];
  turn: (on: boolean) => void;
}

async function turn(on: boolean): Promise<void> {
  if (on) await device.push.requestPermission();
  await choose({ off: !on });
  await reconcile();
}

export function useNotifications(): Notifications {
  const { permission, off, device_id } = useStore(state) ?? {};
  const devices = useApiQuery(listDevices, device_id ? {} : null).data?.items;
  return {
    permission,
    on: permission === 'granted' && !off,
    undecided: permission === 'prompt' && off === undefined,
    fault: devices?.find(({ id }) => id === device_id)?.fault ?? null,
    turn: (on) => void turn(on).catch(toastError),
  };
}
