import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { SessionState } from '../../models/signin/session';

const SIGN_IN = '/sign-in';
const LINK_PATHS = ['/setup', '/invitation', '/reset'];

function linkToken(): string | null {
  return LINK_PATHS.includes(location.pathname) ? location.hash.slice(1) : null;
}

export interface GateAddress {
  /** The token of the set-up, invitation or reset link that is open. */
  link: string | null;
  closeLink: () => void;
  /** True once the address is one for the router to read. */
  ready: boolean;
}

/** Keeps the address bar right outside the router, and returns to the address that was asked for. */
export function useGateAddress(status: SessionState['status']): GateAddress {
  const [link, setLink] = useState(linkToken);
  const [atSignIn, setAtSignIn] = useState(() => location.pathname === SIGN_IN);
  // Only the address that the page was opened at: the next person must not land on the last one's chart.
  const wanted = useRef(link !== null || atSignIn ? '/' : location.pathname + location.search);

  useEffect(() => {
    const read = (): void => setLink(linkToken());
    addEventListener('hashchange', read);
    return () => removeEventListener('hashchange', read);
  }, []);

  useLayoutEffect(() => {
    if (link !== null) return;
    if (status === 'signed_out') history.replaceState(null, '', SIGN_IN);
    else if (status === 'open' || status === 'locked') {
      if (location.pathname === SIGN_IN) history.replaceState(null, '', wanted.current);
      wanted.current = '/';
    }
    // The router may mount only after the change above.
    setAtSignIn(location.pathname === SIGN_IN);
  }, [status, link]);

  function closeLink(): void {
    history.replaceState(null, '', SIGN_IN);
    setAtSignIn(true);
    setLink(null);
  }

  return { link, closeLink, ready: !atSignIn };
}
