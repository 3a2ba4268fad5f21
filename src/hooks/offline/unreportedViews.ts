import { call } from '../../interfaces/api/client';
import { getViewSeal, reportCachedViews, reportSealedViews } from '../../interfaces/contract/offline';
import type { Unsubscribe } from '../../interfaces/device/capabilities';
import { dropSealedView, keepSealedView, keptSealedViews } from '../../interfaces/offline/sealedViews';
import { inBrowser } from '../../interfaces/session/state';
import { createStore, setEntry } from '../../models/common/store';
import { MAX_VIEWS_PER_REPORT, type CachedView } from '../../models/offline/cachedView';
import { sealView, type ViewSeal } from '../../models/offline/sealedView';

const REPORT_EVERY_MS = 30_000;

/** By id. They wait here, on the device, until the server has them. */
export const unreportedViews = createStore<Record<string, CachedView>>({});

/** A phone needs none: its storage is encrypted already. */
let seal: ViewSeal | undefined;

export function noteView(view: CachedView): void {
  setEntry(unreportedViews, view.id, view);
  if (seal) keepSealedView(view.id, sealView(seal, view));
}

async function reportOwn(signal: AbortSignal): Promise<void> {
  const views = Object.values(unreportedViews.get()).slice(0, MAX_VIEWS_PER_REPORT);
  if (views.length === 0) return;
  await call(reportCachedViews, { body: { views } }, { signal });
  for (const { id } of views) {
    setEntry(unreportedViews, id);
    dropSealedView(id);
  }
  return reportOwn(signal);
}

/** The views of pages that were closed before they reconnected. */
async function reportLeftBehind(signal: AbortSignal): Promise<void> {
  const kept = keptSealedViews().slice(0, MAX_VIEWS_PER_REPORT);
  if (kept.length === 0) return;
  await call(reportSealedViews, { body: { views: kept.map(([, sealed]) => sealed) } }, { signal });
  for (const [id] of kept) dropSealedView(id);
  return reportLeftBehind(signal);
}

/** Reports the waiting views now, and each later one as it comes. Run it while there is a connection. */
export function startReportingViews(user_id: string): Unsubscribe {
  const stopping = new AbortController();
  const { signal } = stopping;
  let reports = Promise.resolve();
  if (seal?.owner.user_id !== user_id) seal = undefined;

  async function report(): Promise<void> {
    if (inBrowser()) seal ??= await call(getViewSeal, {}, { signal });
    await reportOwn(signal);
    await reportLeftBehind(signal);
  }

  function attempt(): void {
    // A failure leaves them waiting for the next report.
    reports = reports.then(report).catch(() => undefined);
  }

  const timer = setInterval(attempt, REPORT_EVERY_MS);
  const unsubscribe = unreportedViews.subscribe(attempt);
  attempt();
  return () => {
    stopping.abort();
    clearInterval(timer);
    unsubscribe();
  };
}
