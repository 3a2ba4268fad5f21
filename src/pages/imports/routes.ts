import { cloudDownloadOutline, cloudUploadOutline, syncOutline } from 'ionicons/icons';
import type { ScreenRoute } from '../../models/common/screens';

export const importsRoutes: ScreenRoute[] = [
  {
    path: '/settings/import',
    access: 'admin',
    load: async () => (await import('./ImportPage')).ImportPage,
    settings: {
      group: 'Patient data',
      label: 'Import',
      detail: 'Charts and visits from files',
      icon: cloudUploadOutline,
    },
  },
  { path: '/settings/import/:id', access: 'admin', load: async () => (await import('./RunPage')).RunPage },
  {
    path: '/settings/held-patients',
    access: 'admin',
    load: async () => (await import('./HeldPage')).HeldPage,
  },
  {
    path: '/settings/sync',
    access: 'admin',
    load: async () => (await import('./SyncPage')).SyncPage,
    settings: {
      group: 'Patient data',
      label: 'Sync',
      detail: 'Keep up with your existing system',
      icon: syncOutline,
    },
  },
  {
    path: '/settings/sync/edit',
    access: 'admin',
    load: async () => (await import('./SyncFormPage')).SyncFormPage,
  },
  {
    path: '/settings/export',
    access: 'admin',
    load: async () => (await import('./ExportPage')).ExportPage,
    settings: {
      group: 'Patient data',
      label: 'Export',
      detail: 'One chart, or the whole practice',
      icon: cloudDownloadOutline,
    },
  },
];
