import { App } from '@capacitor/app';
import { Capacitor } from '@capacitor/core';
import { Network as NetworkPlugin } from '@capacitor/network';
import { createStore } from '../../../models/common/store';
import type { AppState, BackButton, Network } from '../capabilities';

export async function watchAppState(): Promise<AppState> {
  const foreground = createStore(true);
  // Each platform has one pair of events that a biometric prompt does not set off.
  if (Capacitor.getPlatform() === 'ios') {
    await App.addListener('pause', () => foreground.set(false));
    await App.addListener('resume', () => foreground.set(true));
  } else await App.addListener('appStateChange', ({ isActive }) => foreground.set(isActive));
  return { onChange: (listener) => foreground.subscribe(() => listener(foreground.get())) };
}

export async function watchNetwork(): Promise<Network> {
  const connected = createStore(true);
  // `connected` is false on an Android network that cannot reach Google, as a clinic's may not.
  const update = ({ connectionType }: { connectionType: string }): void =>
    connected.set(connectionType !== 'none');
  await NetworkPlugin.addListener('networkStatusChange', update);
  update(await NetworkPlugin.getStatus());
  return {
    isConnected: connected.get,
    onChange: (listener) => connected.subscribe(() => listener(connected.get())),
  };
}

export async function watchBackButton(): Promise<BackButton> {
  const handlers = new Set<{ priority: number; handler: () => void }>();
  await App.addListener('backButton', () =>
    [...handlers]
      .sort((a, b) => a.priority - b.priority)
      .at(-1)
      ?.handler(),
  );
  return {
    handle(priority, handler) {
      const entry = { priority, handler };
      handlers.add(entry);
      return () => handlers.delete(entry);
    },
    leaveApp: () => void App.minimizeApp(),
  };
}
