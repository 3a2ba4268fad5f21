import type { ScreenRoute } from '../../models/common/screens';

export const messagesRoutes: ScreenRoute[] = [
  { path: '/messages', load: async () => (await import('./MessagesPage')).MessagesPage },
  { path: 'thread/:id', load: async () => (await import('./ThreadPage')).ThreadPage },
  { path: 'new-thread', load: async () => (await import('./NewThreadPage')).NewThreadPage },
];
