import { useMemo, type ContextType, type ReactNode } from 'react';
import { matchPath, NavigationType, UNSAFE_LocationContext, UNSAFE_RouteContext } from 'react-router-dom';

interface ScreenAddressProps {
  pattern: string;
  pathname: string;
  search: string;
  children: ReactNode;
}

/**
 * Gives a screen its own parameters and query string, not those of the screen above it. `<Routes location>`
 * does the same, but with new values at every render, so each move would render every open screen thrice.
 */
export function ScreenAddress({ pattern, pathname, search, children }: ScreenAddressProps): ReactNode {
  const route = useMemo<ContextType<typeof UNSAFE_RouteContext>>(() => {
    const match = matchPath(pattern, pathname);
    return {
      outlet: null,
      isDataRoute: false,
      matches: match ? [{ ...match, route: { path: pattern } }] : [],
    };
  }, [pattern, pathname]);
  const address = useMemo(
    () => ({
      location: { pathname, search, hash: '', state: null, key: 'default' },
      navigationType: NavigationType.Pop,
    }),
    [pathname, search],
  );
  return (
    <UNSAFE_LocationContext value={address}>
      <UNSAFE_RouteContext value={route}>{children}</UNSAFE_RouteContext>
    </UNSAFE_LocationContext>
  );
}
