import { useEffect } from 'react';
import { call } from '../../interfaces/api/client';
import { markRead } from '../../interfaces/contract/messages';
import type { AppError } from '../../models/common/errors';
import type { Thread } from '../../models/messages/thread';
import type { Timeline } from '../../models/messages/timeline';
import { useOnline } from '../core/useOnline';
import { usePageVisible } from '../core/usePageVisible';
import { useViewer } from '../core/useViewer';
import { applyReadMarker, applyUnread } from './threadCache';

/** Marks others' messages read while the end of the thread is in front of someone. Offline, that waits. */
export function useReadMarker({ id, members }: Thread, { messages, cursor }: Timeline, atEnd: boolean): void {
  const user_id = useViewer().me.id;
  const visible = usePageVisible();
  const reading = useOnline() && visible && atEnd;
  const marked = members.find((member) => member.user_id === user_id)?.last_read_seq ?? 0;
  // Nothing beyond a gap counts as read, since the marker would cover the gap too.
  const seq = messages.findLast((each) => each.sender_id !== user_id && each.seq <= cursor)?.seq ?? 0;
  const due = reading && seq > marked;

  // A mutation's retries cannot be called off, and would go on under whoever signs in next.
  useEffect(() => {
    if (!due) return;
    let retry: ReturnType<typeof setTimeout> | undefined;
    let current = true;
    const mark = (): void =>
      void call(markRead, { params: { id }, body: { seq } }).then(
        (unread) => {
          if (!current) return;
          applyUnread(unread);
          applyReadMarker({
            thread_id: id,
            user_id,
            last_read_seq: seq,
            last_read_at: new Date().toISOString(),
          });
        },
        ({ status }: AppError) => current && status >= 500 && (retry = setTimeout(mark, 3_000)),
      );
    mark();
    return () => {
      current = false;
      clearTimeout(retry);
    };
  }, [due, id, seq, user_id]);
}
