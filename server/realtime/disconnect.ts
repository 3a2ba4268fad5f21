import type { Tx } from '../db/database';
import { defineSignal, publish } from './signals';

type Target = { user_id: string } | { session_id: string };

export const accessEnded = defineSignal<Target>('access-ended');

/** Closes a person's or a sign-in's sockets in every process, once the transaction commits. */
export function disconnect(tx: Tx, target: Target): Promise<void> {
  return publish(tx, accessEnded, target);
}
