import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex, bytesToUtf8, hexToBytes, managedNonce, utf8ToBytes } from '@noble/ciphers/utils.js';
import * as z from 'zod';
import { id } from '../common/fields';
import { cachedView, type CachedView } from './cachedView';

/** Whose key it is. The server derives the key from this alone. */
const sealOwner = z.object({ practice_id: id, user_id: id, key_id: z.string().max(40) });
export type SealOwner = z.infer<typeof sealOwner>;

/** A person's key for sealing views. A browser holds it in memory only. */
export const viewSeal = z.object({ owner: sealOwner, key: z.string() });
export type ViewSeal = z.infer<typeof viewSeal>;

/** A view that a browser may store: once its page is gone, only the server can read it. */
export const sealedView = z.object({ owner: sealOwner, box: z.string().max(1_000) });
export type SealedView = z.infer<typeof sealedView>;

// WebCrypto is asynchronous, and a page that is closing would not live to see its result.
const cipher = managedNonce(xchacha20poly1305);

export function sealView({ owner, key }: ViewSeal, view: CachedView): SealedView {
  return { owner, box: bytesToHex(cipher(hexToBytes(key)).encrypt(utf8ToBytes(JSON.stringify(view)))) };
}

/** Nothing when the box was altered, or sealed with another key. */
export function unsealView(key: string, box: string): CachedView | undefined {
  try {
    return cachedView.parse(JSON.parse(bytesToUtf8(cipher(hexToBytes(key)).decrypt(hexToBytes(box)))));
  } catch {
    return undefined;
  }
}
