import { medkitOutline } from 'ionicons/icons';
import type { ScreenRoute } from '../../models/common/screens';

export const drugsRoutes: ScreenRoute[] = [
  {
    path: '/settings/drugs',
    load: async () => (await import('./DrugListPage')).DrugListPage,
    settings: {
      group: 'Prescribing',
      label: 'Drug list',
      detail: 'Favorites and the practice’s own drugs',
      icon: medkitOutline,
    },
  },
];
