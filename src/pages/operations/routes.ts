import { pulseOutline } from 'ionicons/icons';
import type { ScreenRoute } from '../../models/common/screens';

export const operationsRoutes: ScreenRoute[] = [
  {
    path: '/settings/status',
    access: 'admin',
    load: async () => (await import('./StatusPage')).StatusPage,
    settings: {
      group: 'Practice',
      label: 'System status',
      detail: 'Database, backups and connections',
      icon: pulseOutline,
    },
  },
];
