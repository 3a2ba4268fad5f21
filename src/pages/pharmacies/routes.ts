import { storefrontOutline } from 'ionicons/icons';
import type { ScreenRoute } from '../../models/common/screens';

export const pharmaciesRoutes: ScreenRoute[] = [
  {
    path: '/settings/pharmacies',
    load: async () => (await import('./PharmaciesPage')).PharmaciesPage,
    settings: { group: 'Prescribing', label: 'Pharmacies', icon: storefrontOutline },
  },
];
