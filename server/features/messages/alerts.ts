import { sql } from 'kysely';
import { URGENT_REMINDER_MINUTES } from '../../../src/models/messages/message';
import { platformActor, SYSTEM } from '../../db/actor';
import type { Tx } from '../../db/database';
import type { Platform } from '../../platform';
import { oneAtATime } from '../../realtime/oneAtATime';
import { publish } from '../../realtime/signals';
import { alertUser } from '../push/alerts';
import { threadNews } from './news';

const BATCH = 200;

// Stored times are rounded to the millisecond, which can put "now" just ahead of the clock.
const DUE = sql<string>`now() + interval '1 ms'`;

/** Turns due alerts into push jobs, and books the next one while an urgent message is unread. */
async function dispatchBatch(platform: Platform, tx: Tx): Promise<number> {
  const { rows } = await sql<{ thread_id: string; user_id: string; unread_urgent: number }>`
    with due as (
      select thread_id, user_id from thread_member where alert_due_at <= ${DUE}
      limit ${BATCH} for no key update skip locked)
    update thread_member m
      set alert_due_at = case when m.unread_urgent > 0 and u.active
        then now() + make_interval(mins => ${URGENT_REMINDER_MINUTES}) end
    from due join app_user u on u.id = due.user_id
    where m.thread_id = due.thread_id and m.user_id = due.user_id
    returning m.thread_id, m.user_id, m.unread_urgent`.execute(tx.db);

  await Promise.all(
    rows.map(async ({ thread_id, user_id, unread_urgent }) => {
      await alertUser(platform, tx, user_id, 'message', thread_id);
      if (unread_urgent > 0) await publish(tx, threadNews, { kind: 'urgent', thread_id, user_id });
    }),
  );
  return rows.length;
}

/** Sending only marks who is owed an alert, so a burst of messages makes one push and costs its sender nothing. */
export async function dispatchAlerts(platform: Platform): Promise<void> {
  const { database } = platform;
  const practices = await database.withActor(SYSTEM, (tx) =>
    tx.db
      .selectFrom('thread_member')
      .select('practice_id')
      .distinct()
      .where('alert_due_at', '<=', DUE)
      .execute(),
  );
  for (const { practice_id } of practices) {
    let dispatched = BATCH;
    while (dispatched === BATCH) {
      dispatched = await database.withActor(platformActor(practice_id), (tx) => dispatchBatch(platform, tx));
    }
  }
}

const dispatchers = new WeakMap<Platform, () => void>();

/** Dispatches without being waited for. What a fault or a crash leaves due, the scheduled run picks up. */
export function dispatchAlertsSoon(platform: Platform): void {
  const dispatch =
    dispatchers.get(platform) ??
    oneAtATime(() =>
      dispatchAlerts(platform).catch((err: unknown) => platform.log.warn({ err }, 'alerts delayed')),
    );
  dispatchers.set(platform, dispatch);
  dispatch();
}
