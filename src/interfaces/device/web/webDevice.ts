import type { CrashReports, Device, Push } from '../capabilities';
import { listen } from '../listen';
import { createMemoryStore } from './memoryStore';
import { webAuthnKey, webBiometrics } from './webAuthn';
import { webFiles } from './webFiles';

const nothing = (): void => undefined;
const resolved = async (): Promise<void> => undefined;

export const noPush: Push = {
  permission: async () => 'unavailable',
  requestPermission: async () => 'unavailable',
  register: resolved,
  unregister: resolved,
  onToken: () => nothing,
  onOpen: () => nothing,
  onReceive: () => nothing,
};

export const noCrashReports: CrashReports = { setUser: nothing, record: nothing };

/** The browser. It never uses a plugin's web fallback, since those write to unencrypted storage. */
export const webDevice: Device = {
  platform: 'web',
  secureStorage: createMemoryStore(),
  cache: createMemoryStore(),
  drafts: createMemoryStore(),
  biometrics: webBiometrics,
  signingKey: webAuthnKey,
  appState: {
    onChange: (listener) => listen(document, ['visibilitychange'], () => listener(!document.hidden)),
  },
  network: {
    isConnected: () => navigator.onLine,
    onChange: (listener) => listen(window, ['online', 'offline'], () => listener(navigator.onLine)),
  },
  push: noPush,
  crashReports: noCrashReports,
  privacyScreen: {
    async enable() {
      listen(document, ['visibilitychange'], () =>
        document.documentElement.classList.toggle('veiled', document.hidden),
      );
    },
  },
  haptics: { play: nothing },
  files: webFiles,
  backButton: { handle: () => nothing, leaveApp: nothing },
  serverAddress: { get: () => '', changeable: false, set: resolved },
};
