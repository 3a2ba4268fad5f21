import { createElement, lazy, type ComponentType, type ReactNode } from 'react';
import { loadCode } from '../../hooks/core/loadCode';

/** A view whose code arrives apart from the first load: a route, or the signed-in app. */
interface Deferred<Props> {
  load: () => Promise<ComponentType<Props>>;
}

const views = new Map<object, unknown>();

/**
 * Fetches a view's code ahead of its first use, so that it opens at once, and opens offline. It then never
 * suspends, after which React would hold it back for 300 ms. A failure is left for that first use to meet.
 */
export async function preloadScreen<Props>(deferred: Deferred<Props>): Promise<void> {
  const view = await loadCode(deferred.load).catch(() => undefined);
  if (view && !views.has(deferred)) views.set(deferred, view);
}

/** One file at a time, which leaves the connection free for what is on screen. */
export async function preloadInTurn(screens: Deferred<object>[]): Promise<void> {
  for (const screen of screens) await preloadScreen(screen);
}

export function renderScreen<Props extends object>(deferred: Deferred<Props>, props?: Props): ReactNode {
  if (!views.has(deferred))
    views.set(
      deferred,
      lazy(async () => ({ default: await loadCode(deferred.load) })),
    );
  return createElement(views.get(deferred) as ComponentType<Props>, props);
}
