import { call } from '../api/client';
import { lock, logout } from '../contract/signin';

// Scripts cannot remove an HttpOnly cookie. So a browser that locks or signs out with no connection
// leaves itself a note, and the next page load carries it out before using the cookie.
const NOTE = 'unsent';

let sending: Promise<void> = Promise.resolve();

export function hasOrder(): boolean {
  return localStorage.getItem(NOTE) !== null;
}

export function cancelOrder(): void {
  localStorage.removeItem(NOTE);
}

/** Carries out the order that is waiting, if there is one. It throws while the server is unreachable. */
export function sendOrder(): Promise<void> {
  async function send(): Promise<void> {
    const order = localStorage.getItem(NOTE);
    if (!order) return;
    await (order === 'lock' ? call(lock) : call(logout, { body: {} }));
    if (localStorage.getItem(NOTE) === order) cancelOrder();
  }
  sending = sending.then(send, send);
  return sending;
}

export async function order(what: 'lock' | 'sign-out'): Promise<void> {
  localStorage.setItem(NOTE, what);
  await sendOrder().catch(() => undefined);
}
