import { call } from '../api/client';
import type { ReplyOf } from '../contract/endpoint';
import { resume } from '../contract/signin';
import { onPhone } from '../device/device';
import { hasOrder } from './cookieOrders';

type Answer = Promise<ReplyOf<typeof resume>>;

let first: Answer | undefined;

/** Asks what a browser's cookie amounts to before the app is ready to hear. A waiting order must go first. */
export function askAhead(): void {
  if (onPhone() || hasOrder()) return;
  first = call(resume);
  // Whoever takes the answer meets its failure.
  first.catch(() => undefined);
}

/** The answer that was asked for ahead, once; after that, a new one. */
export function askAboutCookie(): Answer {
  const answer = first ?? call(resume);
  first = undefined;
  return answer;
}
