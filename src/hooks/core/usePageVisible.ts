import { createContext, use } from 'react';
import { createStore } from '../../models/common/store';

/** False while the app is in the background. */
export const inForeground = createStore(true);

export const PageVisibleContext = createContext(true);

/** Whether someone can see this screen. Covered screens stay mounted, so mounting does not mean viewing. */
export function usePageVisible(): boolean {
  return use(PageVisibleContext);
}
