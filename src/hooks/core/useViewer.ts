import { createContext, use } from 'react';
import type { Practice } from '../../models/accounts/practice';
import type { User } from '../../models/accounts/user';

export interface Viewer {
  me: User;
  practice: Practice;
}

export const ViewerContext = createContext<Viewer | null>(null);

/** Who is signed in. Every screen inside the tabs has one. */
export function useViewer(): Viewer {
  const viewer = use(ViewerContext);
  if (!viewer) throw new Error('useViewer needs a signed-in screen');
  return viewer;
}
