import { sql } from 'kysely';
import type { ParsedInputOf, ReplyOf } from '../../../src/interfaces/contract/endpoint';
import type { listThreads } from '../../../src/interfaces/contract/messages';
import { found } from '../../../src/models/common/errors';
import type { Thread, ThreadUnread } from '../../../src/models/messages/thread';
import type { Tx, UserTx } from '../../db/database';
import { NOW } from '../../db/values';
import { announce } from '../../realtime/announce';
import { publish } from '../../realtime/signals';
import { threadNews } from './news';
import { findThread, lockThread, NEWEST_FIRST, recount, selectThreads, UNREAD_COLUMNS } from './queries';

const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

export async function readThread(tx: UserTx, id: string): Promise<Thread> {
  return found(await findThread(tx, id), 'Conversation');
}

export async function pageOfThreads(
  tx: UserTx,
  { patient_id, before, before_id = LOWEST_ID, limit }: ParsedInputOf<typeof listThreads>['query'],
): Promise<ReplyOf<typeof listThreads>> {
  const about = patient_id ? sql`t.patient_id = any((select chart_ids(${patient_id}))::uuid[])` : sql`true`;
  const older = before
    ? sql`me.active_on <= (${before}::timestamptz at time zone 'UTC')::date
        and (t.active_at, t.id) < (${before}::timestamptz, ${before_id}::uuid)`
    : sql`true`;
  const threads = await selectThreads(
    tx,
    sql`${about} and ${older}`,
    limit + 1,
    patient_id ? undefined : NEWEST_FIRST,
  );
  return { items: threads.slice(0, limit), has_more: threads.length > limit };
}

export async function readUpTo(tx: UserTx, thread_id: string, seq: number): Promise<ThreadUnread> {
  const last_read_seq = Math.min(seq, (await lockThread(tx, thread_id)).seq);
  const { user_id } = tx;
  const [, , unread] = await tx.finish(
    Promise.all([
      tx.db
        .updateTable('thread_member')
        .set({ last_read_seq, last_read_at: NOW })
        .where((row) => row.and({ thread_id, user_id }))
        .where('last_read_seq', '<', last_read_seq)
        .execute(),
      recount(tx, thread_id, sql`user_id = ${user_id}`),
      tx.db
        .selectFrom('thread_member')
        .select(UNREAD_COLUMNS)
        .where((row) => row.and({ thread_id, user_id }))
        .executeTakeFirst(),
      publish(tx, threadNews, { kind: 'read', thread_id, user_id }),
    ]),
  );
  return found(unread, 'Conversation');
}

/** Tags every thread about one patient with another, when their charts are merged. */
export async function movePatientThreads(tx: Tx, from: string, to: string): Promise<void> {
  await Promise.all([
    sql`select move_patient_threads(${from}, ${to})`.execute(tx.db),
    announce(tx, 'messages'),
  ]);
}
