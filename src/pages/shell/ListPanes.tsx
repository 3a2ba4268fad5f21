import { useState, type ReactNode } from 'react';
import { useLocation } from 'react-router-dom';
import { useScreens } from '../../hooks/core/useScreens';
import { ScreenAddress } from './ScreenAddress';
import { renderScreen } from './screenCode';
import { ScreenFrame } from './ScreenFrame';
import { tabRootOf } from './tabs';

/** In a wide window, each tab's first screen stays beside whatever it opened. */
export function ListPanes(): ReactNode {
  const { pathname, search } = useLocation();
  const root = tabRootOf(pathname);
  const screens = useScreens();
  // Each visited list stays mounted, with the query string that it last had.
  const [searches, setSearches] = useState<Record<string, string>>({});
  const ownSearch = pathname === root ? search : (searches[root] ?? '');
  if (searches[root] !== ownSearch) setSearches({ ...searches, [root]: ownSearch });

  return screens
    .filter(({ path }) => path in searches)
    .map((route) => (
      <div key={route.path} className="list-pane" hidden={route.path !== root}>
        <ScreenFrame pathname={route.path} active={route.path === root} beside={pathname + search}>
          <ScreenAddress pattern={route.path} pathname={route.path} search={searches[route.path] ?? ''}>
            {renderScreen(route)}
          </ScreenAddress>
        </ScreenFrame>
      </div>
    ));
}
