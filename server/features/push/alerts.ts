import type { Alert } from '../../../src/models/push/alert';
import type { PushFault } from '../../../src/models/push/device';
import { platformActor } from '../../db/actor';
import type { Tx } from '../../db/database';
import type { PushOutcome } from '../../gateways/push/outcome';
import { openPushSenders, type PushSenders } from '../../gateways/push/senders';
import { defineJob } from '../../jobs/job';
import { worker } from '../../jobs/worker';
import type { Platform } from '../../platform';
import { announce } from '../../realtime/announce';

const MAX_ATTEMPTS = 8;

interface PushJob extends Alert {
  practice_id: string;
  device_id: string;
  user_id: string;
  attempt: number;
}

// The queue's own retries cover a crash or a database fault. A service's refusal sets its own wait.
export const pushJob = defineJob<PushJob>('push', {
  retryLimit: 3,
  retryDelay: 5,
  retryBackoff: true,
  expireInSeconds: 120,
});

/** Queues a notification to each of a person's devices. With no device it queues nothing. */
export async function alertUser(
  platform: Platform,
  tx: Tx,
  user_id: string,
  kind: Alert['kind'],
  target_id: string,
): Promise<void> {
  const { practice_id } = tx;
  const devices = await tx.db
    .selectFrom('push_device')
    .select('id')
    .where('user_id', '=', user_id)
    .where('fault', 'is distinct from', 'refused')
    .execute();
  await Promise.all(
    devices.map(({ id: device_id }) =>
      platform.jobs.enqueue(tx, pushJob, { practice_id, device_id, user_id, kind, target_id, attempt: 0 }),
    ),
  );
}

const senders = new WeakMap<Platform, Promise<PushSenders>>();

export function sendersOf(platform: Platform): Promise<PushSenders> {
  const opened = senders.get(platform) ?? openPushSenders(platform.settings);
  senders.set(platform, opened);
  return opened;
}

const FAULTS = {
  accepted: null,
  refused: 'refused',
  misconfigured: 'misconfigured',
  retry: 'unreachable',
} as const;

/** Senders' receipts and the owner's settings both show whether a device can be alerted. */
async function setFault(tx: Tx, id: string, fault: PushFault | null): Promise<void> {
  const changed = await tx.db
    .updateTable('push_device')
    .set({ fault })
    .where('id', '=', id)
    .where('fault', 'is distinct from', fault)
    .returning('id')
    .executeTakeFirst();
  if (changed) await announce(tx, 'messages', 'push');
}

async function settle(
  platform: Platform,
  tx: Tx,
  job: PushJob,
  outcome: PushOutcome | undefined,
): Promise<void> {
  if (outcome?.result === 'dead') {
    await tx.db.deleteFrom('push_device').where('id', '=', job.device_id).execute();
    return announce(tx, 'messages', 'push');
  }
  await setFault(tx, job.device_id, outcome ? FAULTS[outcome.result] : 'not_configured');
  const attempt = job.attempt + 1;
  if (outcome?.result === 'retry' && attempt < MAX_ATTEMPTS) {
    await platform.jobs.enqueue(tx, pushJob, { ...job, attempt }, { startAfter: outcome.afterSeconds });
  }
}

async function push(platform: Platform, job: PushJob): Promise<void> {
  const actor = platformActor(job.practice_id);
  // The phone may have changed hands, or its sign-in ended, while the job waited.
  const device = await platform.database.withActor(actor, (tx) =>
    tx.db
      .selectFrom('push_device as d')
      .innerJoin('session as s', 's.id', 'd.session_id')
      .innerJoin('app_user as u', 'u.id', 'd.user_id')
      .select(['d.platform', 'd.environment', 'd.token', 'd.fault'])
      .where('d.id', '=', job.device_id)
      .where('d.user_id', '=', job.user_id)
      .where('s.revoked_at', 'is', null)
      .where('u.active', '=', true)
      .executeTakeFirst(),
  );
  if (!device || device.fault === 'refused') return;

  const outcome = await (await sendersOf(platform))[device.platform]?.send(device, job, job.attempt);
  if (outcome?.result === 'accepted' && !device.fault) return;
  if (outcome && 'reason' in outcome) {
    platform.log.warn(
      { device_id: job.device_id, service: device.platform, ...outcome },
      'push not accepted',
    );
  }
  await platform.database.withActor(actor, (tx) => settle(platform, tx, job, outcome));
}

export const pushWorker = worker(pushJob, ({ platform, data }) => push(platform, data), {
  localConcurrency: 4,
});
