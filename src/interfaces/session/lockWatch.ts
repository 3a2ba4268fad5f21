import {
  arrive,
  HEARTBEAT_MS,
  nextPresence,
  unattendedAllowance,
  type PresenceEvent,
} from '../../models/signin/lock';
import { call } from '../api/client';
import { postponeLock } from '../contract/signin';
import { device } from '../device/device';
import { lockApp } from './session';
import { inBrowser } from './state';
import { onTabNews, tellOtherTabs } from './tabs';

const TICK_MS = 5_000;
const INPUTS = ['pointerdown', 'keydown', 'input', 'wheel'];

/** Locks the app once its user has been away or idle for too long. Runs while it is open. */
export function watchForAbsence(): () => void {
  let presence = arrive(Date.now());
  let reportedAt = Date.now();
  const listening = new AbortController();

  function report(now: number): void {
    reportedAt = now;
    // Only this tab's own presence is passed on, or two tabs could hold each other open.
    tellOtherTabs({ type: 'held', until: now + unattendedAllowance({ ...presence, held_until: 0 }, now) });
    // If this is lost, the server locks at the time it was given before.
    call(postponeLock, { body: { in_ms: unattendedAllowance(presence, now) } }).catch(() => undefined);
  }

  function notice(event: PresenceEvent): void {
    // A watch that has ended is long overdue, so a stray tick from it would lock the app again.
    if (listening.signal.aborted) return;
    const now = Date.now();
    const next = nextPresence(presence, event, now);
    if (next === 'lock') return lockApp({ away: presence.hidden_since !== null });
    presence = next;
    const moved = event.type === 'hidden' || event.type === 'shown';
    const beat = presence.hidden_since === null && event.type !== 'held' && now - reportedAt >= HEARTBEAT_MS;
    if (inBrowser() && (moved || beat)) report(now);
  }

  if (document.hidden) presence = { ...presence, hidden_since: Date.now() };
  else if (inBrowser()) report(Date.now());

  for (const name of INPUTS)
    addEventListener(name, () => notice({ type: 'input' }), {
      capture: true,
      passive: true,
      signal: listening.signal,
    });
  const timer = setInterval(() => notice({ type: 'tick' }), TICK_MS);
  const stopAppState = device.appState.onChange((shown) => notice({ type: shown ? 'shown' : 'hidden' }));
  const stopTabs = onTabNews((news) => news.type === 'held' && notice(news));
  return () => {
    listening.abort();
    clearInterval(timer);
    stopAppState();
    stopTabs();
  };
}
