import { phonePortraitOutline, shieldCheckmarkOutline } from 'ionicons/icons';
import type { ScreenRoute } from '../../models/common/screens';

export const settingsRoutes: ScreenRoute[] = [
  { path: '/settings', load: async () => (await import('./SettingsPage')).SettingsPage },
  {
    path: '/settings/security',
    load: async () => (await import('./SecurityPage')).SecurityPage,
    settings: {
      group: 'Account',
      label: 'Sign-in and security',
      detail: 'Password, biometrics, authenticators',
      icon: shieldCheckmarkOutline,
    },
  },
  {
    path: '/settings/devices',
    load: async () => (await import('./DevicesPage')).DevicesPage,
    settings: { group: 'Account', label: 'Signed-in devices', icon: phonePortraitOutline },
  },
];
