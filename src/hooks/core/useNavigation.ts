import { createContext, use } from 'react';

/** An address with no leading slash, such as `patient/123`, opens within the current tab. */
export interface Navigation {
  hrefOf: (to: string) => string;
  open: (to: string) => void;
  /** Takes this screen's place, so that Back skips it: where a form goes once it is saved. */
  replace: (to: string) => void;
  back: () => void;
}

export const NavigationContext = createContext<Navigation | null>(null);

export function useNavigation(): Navigation {
  const navigation = use(NavigationContext);
  if (!navigation) throw new Error('useNavigation needs the app shell');
  return navigation;
}
