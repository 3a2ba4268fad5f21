import type { Alert } from '../../../src/models/push/alert';
import type { PushDevice } from '../../../src/models/push/device';

/** What to do after an attempt. `reason` is the service's own code, and is safe to log. */
export type PushOutcome =
  | { result: 'accepted' }
  /** The app was removed or the token has lapsed: forget the token. */
  | { result: 'dead'; reason: string }
  /** The token may be sound but is not for this app or service: keep it, and stop using it. */
  | { result: 'refused'; reason: string }
  /** Our credentials or settings are at fault: keep the token, and tell the operator. */
  | { result: 'misconfigured'; reason: string }
  | { result: 'retry'; reason: string; afterSeconds: number };

export interface PushTarget extends Pick<PushDevice, 'environment'> {
  token: string;
}

export interface PushSender {
  /** `attempt` counts from 0, and lengthens the wait that a `retry` asks for. */
  send(target: PushTarget, alert: Alert, attempt: number): Promise<PushOutcome>;
  close(): Promise<void>;
}

export const PUSH_TIMEOUT_MS = 10_000;

/** An alert that could not be shown for this long is of no more use. */
export const ALERT_LIFETIME_SECONDS = 24 * 60 * 60;

/** Exponential, with up to a tenth added so that jobs that failed together do not return together. */
export function backOff(firstSeconds: number, attempt: number): number {
  return Math.ceil(firstSeconds * 2 ** attempt * (1 + Math.random() / 10));
}
