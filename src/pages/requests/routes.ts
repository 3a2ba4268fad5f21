import type { ScreenRoute } from '../../models/common/screens';

export const requestsRoutes: ScreenRoute[] = [
  { path: 'prescribe', load: async () => (await import('./PrescribePage')).PrescribePage },
  { path: 'running-out', load: async () => (await import('../insights/RunningOutPage')).RunningOutPage },
];
