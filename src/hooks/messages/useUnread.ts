import { sumBy } from 'es-toolkit';
import { listUnread } from '../../interfaces/contract/messages';
import type { ThreadUnread } from '../../models/messages/thread';
import { useApiQuery } from '../core/useApiQuery';

/** The threads that have unread messages. The socket keeps this current, whatever the notification permission. */
export function useUnread(): ThreadUnread[] {
  return useApiQuery(listUnread, {}).data?.items ?? [];
}

export function useUnreadCount(): number {
  return sumBy(useUnread(), ({ unread_count }) => unread_count);
}
