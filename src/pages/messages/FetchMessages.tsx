import type { ReactNode } from 'react';
import { useExcerpt, useTimeline } from '../../hooks/messages/useTimeline';

function Latest({ id }: { id: string }): null {
  useTimeline(id);
  return null;
}

function Around({ id, seq }: { id: string; seq: number }): null {
  useExcerpt(id, seq);
  return null;
}

/** Asks for a conversation's messages in the same round trip as the conversation itself. */
export function FetchMessages({ id, foundAt }: { id: string; foundAt: number | null }): ReactNode {
  return foundAt ? <Around id={id} seq={foundAt} /> : <Latest id={id} />;
}
