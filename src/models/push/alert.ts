import * as z from 'zod';
import { id } from '../common/fields';

/** All that a notification carries: its kind, and the id of the thread or request that a tap opens. */
export const alert = z.object({ kind: z.enum(['message', 'approval']), target_id: id });
export type Alert = z.infer<typeof alert>;

export const ALERT_TEXT: Record<Alert['kind'], string> = {
  message: 'New message',
  approval: 'Prescription awaiting approval',
};

export function screenOf({ kind, target_id }: Alert): string {
  return kind === 'message' ? `/messages/thread/${target_id}` : `/approvals/request/${target_id}`;
}
