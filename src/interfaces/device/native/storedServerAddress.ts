import { serverOrigin } from '../../../models/common/serverOrigin';
import type { ServerAddress } from '../capabilities';

// It is no secret, and it must outlast signing out, which empties the Keychain.
const KEY = 'server';

/** The address that the app was built with, or else the one typed on its first launch. */
export function storedServerAddress(builtIn: string | undefined): ServerAddress {
  const fixed = builtIn ? serverOrigin.parse(builtIn) : null;
  return {
    get: () => fixed ?? localStorage.getItem(KEY),
    changeable: fixed === null,
    set: async (origin) =>
      origin === null ? localStorage.removeItem(KEY) : localStorage.setItem(KEY, origin),
  };
}
