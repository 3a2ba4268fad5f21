import { type Action, isAllowed, isPossible } from '../../../src/models/prescriptions/actions';
import type { EndingInput } from '../../../src/models/prescriptions/inputs';
import type { Prescription } from '../../../src/models/prescriptions/prescription';
import type { UserTx } from '../../db/database';
import { NOW } from '../../db/values';
import type { Platform } from '../../platform';
import { notifyQueueChanged } from './queue';
import { changeRequest, lockFor, lockLaterMonths, notYours } from './service';
import { cancelLocked } from './signed';

type Ending = Extract<Action, 'reject' | 'withdraw' | 'cancel'>;

async function endLocked(
  platform: Platform,
  tx: UserTx,
  request: Prescription,
  { action, reason }: { action: Ending; reason?: string },
): Promise<Prescription> {
  if (action === 'cancel') return cancelLocked(platform, tx, request, reason ?? 'Its series was ended');
  await notifyQueueChanged(platform, tx, request.provider_id);
  const change =
    action === 'withdraw'
      ? ({ status: 'withdrawn', cancel_reason: reason ?? null } as const)
      : ({
          status: 'rejected',
          reject_reason: reason,
          // Whoever asked for it has a patient waiting, and must hear.
          needs_attention: request.needs_attention || request.requested_by !== tx.user_id,
        } as const);
  return changeRequest(tx, request, { ...change, closed_at: NOW }, { action, detail: { reason } });
}

/** Rejects, withdraws or cancels a request. With `later_months` the rest of its series ends too, or nothing does. */
export async function endRequest(
  platform: Platform,
  tx: UserTx,
  id: string,
  { action, reason, later_months }: Partial<EndingInput> & { action: Ending },
): Promise<Prescription> {
  const request = await lockFor(tx, id, action);
  for (const month of later_months ? await lockLaterMonths(tx, request) : []) {
    const ending = (['withdraw', 'cancel'] as const).find((way) => isPossible(way, month));
    if (!ending) continue;
    if (!isAllowed(ending, month, { ...tx.actor, id: tx.user_id })) throw notYours();
    await endLocked(platform, tx, month, { action: ending, reason });
  }
  return endLocked(platform, tx, request, { action, reason });
}
