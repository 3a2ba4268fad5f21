import type { Query } from '@tanstack/react-query';
import { online } from '../../interfaces/api/connection';
import { getChart } from '../../interfaces/contract/chart';
import type { Endpoint, ReplyOf } from '../../interfaces/contract/endpoint';
import { getThread, listMessages } from '../../interfaces/contract/messages';
import { reviewPrescription, trackPrescription } from '../../interfaces/contract/prescriptions';
import type { Unsubscribe } from '../../interfaces/device/capabilities';
import type { CachedView } from '../../models/offline/cachedView';
import { queryClient } from '../core/queryClient';
import { inForeground } from '../core/usePageVisible';
import { noteView } from './unreportedViews';

interface Audited {
  entity: CachedView['entity'];
  patientOf: (reply: never) => string | null;
}

function audited<E extends Endpoint>(
  endpoint: E,
  entity: Audited['entity'],
  patientOf: (reply: ReplyOf<E>) => string | null,
): [unknown, Audited] {
  return [endpoint.path, { entity, patientOf }];
}

/** The screens that the server audits when it is asked for them. */
const AUDITED = new Map([
  audited(getChart, 'patient', ({ patient }) => patient.id),
  audited(getThread, 'thread', ({ patient_id }) => patient_id),
  audited(reviewPrescription, 'prescription', ({ summary }) => summary.patient.id),
  audited(trackPrescription, 'prescription', ({ prescription }) => prescription.patient_id),
]);

function viewOf({ queryKey: [, path, input], state }: Query): CachedView | undefined {
  const screen = AUDITED.get(path);
  const patient_id = state.data !== undefined && screen?.patientOf(state.data as never);
  if (!screen || !patient_id) return undefined;
  const { id: entity_id } = (input as { params: { id: string } }).params;
  return {
    id: crypto.randomUUID(),
    entity: screen.entity,
    entity_id,
    patient_id,
    viewed_at: new Date().toISOString(),
  };
}

/**
 * Notes each showing of a patient's record that the server did not see: it was shown from the cache,
 * and then the fetch had to wait for a connection, or failed, or the screen or the app was left before it ended.
 */
export function watchCachedViews(): Unsubscribe {
  const showings = new Map<Query, CachedView | 'on record'>();

  // An app in the background may be closed without another word.
  const stopWatchingApp = inForeground.subscribe(() => {
    for (const [query, showing] of showings) {
      if (showing !== 'on record') noteView(showing);
      showings.set(query, 'on record');
    }
  });

  const stopWatchingCache = queryClient.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    const path = query.queryKey[1];
    // A thread's view is audited when its messages are read, while its patient is known from the thread.
    if (!AUDITED.has(path) && path !== listMessages.path) return;
    const shown = query.isActive();
    // Left waiting, the fetch would run on reconnection and put a view on record that nobody made.
    if (!shown && query.state.fetchStatus === 'paused') void query.cancel({ revert: true });

    const fetched = event.type === 'updated' && event.action.type === 'success' && !event.action.manual;
    const showing = fetched ? 'on record' : (showings.get(query) ?? (shown ? viewOf(query) : undefined));

    const unseen = typeof showing === 'object' && (!shown || !online.get() || query.state.status === 'error');
    if (unseen) noteView(showing);
    if (shown && showing && event.type !== 'removed') showings.set(query, unseen ? 'on record' : showing);
    else showings.delete(query);
  });

  return () => {
    stopWatchingApp();
    stopWatchingCache();
  };
}
