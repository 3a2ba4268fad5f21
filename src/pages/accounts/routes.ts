import { businessOutline, peopleOutline, ribbonOutline, trashOutline } from 'ionicons/icons';
import type { ScreenRoute } from '../../models/common/screens';

export const accountsRoutes: ScreenRoute[] = [
  {
    path: '/settings/credentials',
    access: 'provider',
    load: async () => (await import('./OwnCredentialsPage')).OwnCredentialsPage,
    settings: { group: 'Prescribing', label: 'Prescribing credentials', icon: ribbonOutline },
  },
  {
    path: '/settings/users',
    access: 'admin',
    load: async () => (await import('./UsersPage')).UsersPage,
    settings: {
      group: 'Practice',
      label: 'User management',
      detail: 'Invitations, roles, NPI and DEA',
      icon: peopleOutline,
    },
  },
  { path: '/settings/users/:id', access: 'admin', load: async () => (await import('./UserPage')).UserPage },
  {
    path: '/settings/practice',
    access: 'admin',
    load: async () => (await import('./PracticePage')).PracticePage,
    settings: { group: 'Practice', label: 'Practice details', icon: businessOutline },
  },
  {
    path: '/settings/deletions',
    access: 'admin',
    load: async () => (await import('./DeletionsPage')).DeletionsPage,
    settings: { group: 'Oversight', label: 'Deletion requests', icon: trashOutline },
  },
];
