import type { ScreenRoute } from '../../models/common/screens';

export const scheduleRoutes: ScreenRoute[] = [
  { path: '/schedule', load: async () => (await import('./SchedulePage')).SchedulePage },
  { path: 'ready', load: async () => (await import('../insights/ReadyPage')).ReadyPage },
  { path: 'book', load: async () => (await import('./BookPage')).BookPage },
  { path: 'appointment/:id', load: async () => (await import('./EditAppointmentPage')).EditAppointmentPage },
];
