import { createContext, use } from 'react';
import type { ScreenRoute } from '../../models/common/screens';

export const ScreensContext = createContext<readonly ScreenRoute[]>([]);

/** The screens that this user may open. Settings lists those that have a `settings` entry. */
export function useScreens(): readonly ScreenRoute[] {
  return use(ScreensContext);
}
