import { createElement, lazy, type ComponentType, type ReactNode } from 'react';
import type { ScreenRoute } from '../../models/common/screens';

const screens = new Map<ScreenRoute, ComponentType>();

/** Fetches a screen's code ahead of its first use, so that it opens at once, and opens offline. */
export async function preloadScreen(route: ScreenRoute): Promise<void> {
  const screen = await route.load();
  if (!screens.has(route)) screens.set(route, screen);
}

export function renderScreen(route: ScreenRoute): ReactNode {
  const screen = screens.get(route) ?? lazy(async () => ({ default: await route.load() }));
  screens.set(route, screen);
  return createElement(screen);
}
