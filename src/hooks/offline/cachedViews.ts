import type { Query } from '@tanstack/react-query';
import { call } from '../../interfaces/api/client';
import { online } from '../../interfaces/api/connection';
import { getChart } from '../../interfaces/contract/chart';
import type { Endpoint, ReplyOf } from '../../interfaces/contract/endpoint';
import { getThread, listMessages } from '../../interfaces/contract/messages';
import { reportCachedViews } from '../../interfaces/contract/offline';
import { reviewPrescription, trackPrescription } from '../../interfaces/contract/prescriptions';
import type { Unsubscribe } from '../../interfaces/device/capabilities';
import { setEntry } from '../../models/common/records';
import { createStore } from '../../models/common/store';
import { MAX_VIEWS_PER_REPORT, type CachedView } from '../../models/offline/cachedView';
import { queryClient } from '../core/queryClient';

const REPORT_EVERY_MS = 30_000;

/** By id. They wait here, on the device, until the server has them. */
export const unreportedViews = createStore<Record<string, CachedView>>({});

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
 * and then the fetch had to wait for a connection, or failed, or the screen was left before it ended.
 */
export function watchCachedViews(): Unsubscribe {
  const showings = new WeakMap<Query, CachedView | 'on record'>();

  return queryClient.getQueryCache().subscribe((event) => {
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
    if (unseen) setEntry(unreportedViews, showing.id, showing);
    if (shown && showing) showings.set(query, unseen ? 'on record' : showing);
    else showings.delete(query);
  });
}

/** Reports the waiting views now and from time to time. Run it while there is a connection. */
export function startReportingViews(): Unsubscribe {
  const stopping = new AbortController();

  async function report(): Promise<void> {
    const views = Object.values(unreportedViews.get()).slice(0, MAX_VIEWS_PER_REPORT);
    if (views.length === 0) return;
    await call(reportCachedViews, { body: { views } }, { signal: stopping.signal });
    for (const { id } of views) setEntry(unreportedViews, id);
    return report();
  }

  // A failure leaves them waiting for the next report.
  const attempt = (): void => void report().catch(() => undefined);
  const timer = setInterval(attempt, REPORT_EVERY_MS);
  attempt();
  return () => {
    stopping.abort();
    clearInterval(timer);
  };
}
