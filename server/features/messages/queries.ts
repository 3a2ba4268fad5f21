import { sql, type RawBuilder } from 'kysely';
import { found } from '../../../src/models/common/errors';
import type { Message } from '../../../src/models/messages/message';
import type { Thread, ThreadMember, ThreadUnread } from '../../../src/models/messages/thread';
import type { UserTx } from '../../db/database';
import { anyOf, texts } from '../../db/values';
import type { ThreadRow } from './tables';

/** Locks a thread until commit. Whatever takes a number or changes a count does this first. */
export async function lockThread(tx: UserTx, id: string): Promise<ThreadRow> {
  const thread = await tx.db
    .selectFrom('thread')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return found(thread, 'Conversation');
}

export function selectMembers(tx: UserTx, thread_ids: string[]): Promise<ThreadMember[]> {
  return tx.db
    .selectFrom('thread_member as m')
    .innerJoin('app_user as u', 'u.id', 'm.user_id')
    .select(['m.thread_id', 'm.user_id', 'u.full_name', 'u.role', 'u.active'])
    .select(['m.joined_seq', 'm.last_read_seq', 'm.last_read_at'])
    .select(
      sql<boolean>`exists (select from push_device d where d.user_id = m.user_id and d.fault is null)`.as(
        'alerts_on',
      ),
    )
    .where('m.thread_id', '=', anyOf(thread_ids))
    .orderBy('u.full_name')
    .execute();
}

export const AFTER_EVERY_SEQ = 2 ** 31 - 1;

/** One message for each thread that has one, chosen by a query on `wanted.id`. By default, the newest. */
export async function selectOneEach(
  tx: UserTx,
  thread_ids: string[],
  choice = sql`select * from messages_before(wanted.id, ${AFTER_EVERY_SEQ}, 1)`,
): Promise<Map<string, Message>> {
  const { rows } = await sql<Message>`
    select chosen.* from unnest(${texts(thread_ids)}::uuid[]) as wanted(id), lateral (${choice}) chosen`.execute(
    tx.db,
  );
  return new Map(rows.map((message) => [message.thread_id, message]));
}

const ANY_WAY = sql`thread_member me join thread t on t.id = me.thread_id`;

/** For a condition that no index serves: the newest threads are tried first, until enough are found. */
export const NEWEST_FIRST = sql`
  thread_member me,
  lateral (select * from thread where id = me.thread_id offset 0) t`;

/** The caller's threads that meet a condition on `t` (the thread) and `me` (their membership), most recently active first. */
export async function selectThreads(
  tx: UserTx,
  condition: RawBuilder<unknown>,
  limit: number,
  way = ANY_WAY,
): Promise<Thread[]> {
  const { rows } = await sql<Omit<Thread, 'members' | 'last_message'>>`
    select t.*, me.unread_count, me.unread_urgent,
      (select coalesce(max(deleted_seq), 0) from message where thread_id = t.id and deleted_seq is not null)
        as deleted_seq,
      (select json_build_object('id', id, 'first_name', first_name, 'last_name', last_name, 'date_of_birth', date_of_birth)
        from patient where id = t.patient_id) as patient
    from ${way}
    where me.user_id = ${tx.user_id} and ${condition}
    order by me.active_on desc, t.active_at desc, t.id desc
    limit ${limit}`.execute(tx.db);
  if (rows.length === 0) return [];

  const ids = rows.map(({ id }) => id);
  const [members, newest] = await Promise.all([selectMembers(tx, ids), selectOneEach(tx, ids)]);
  return rows.map((row) => ({
    ...row,
    members: members.filter(({ thread_id }) => thread_id === row.id),
    last_message: newest.get(row.id) ?? null,
  }));
}

export async function findThread(tx: UserTx, id: string): Promise<Thread | undefined> {
  return (await selectThreads(tx, sql`t.id = ${id}`, 1))[0];
}

export const UNREAD_COLUMNS = ['thread_id', 'unread_count', 'unread_urgent'] as const;

export function selectUnread(tx: UserTx): Promise<ThreadUnread[]> {
  return tx.db
    .selectFrom('thread_member')
    .select(UNREAD_COLUMNS)
    .where('user_id', '=', tx.user_id)
    .where(sql<boolean>`unread`)
    .limit(1000)
    .execute();
}

/** Counts a member's unread messages afresh, or every member's. The thread must be locked. */
export async function recount(tx: UserTx, thread_id: string, members: RawBuilder<unknown>): Promise<void> {
  await sql`
    update thread_member m set (unread_count, unread_urgent, alert_due_at) = (
      select count(*), count(*) filter (where urgent), case when count(*) > 0 then m.alert_due_at end
      from message
      where thread_id = m.thread_id and seq > m.last_read_seq
        and sender_id <> m.user_id and kind = 'text' and deleted_at is null)
    where thread_id = ${thread_id} and ${members}`.execute(tx.db);
}
