import * as z from 'zod';
import { role, type User } from '../accounts/user';
import { id, instant, optionalText, plainDate } from '../common/fields';
import { message } from './message';

export const MAX_THREAD_MEMBERS = 100;
export const MAX_SUBJECT_LENGTH = 120;

export const threadMember = z.object({
  thread_id: id,
  user_id: id,
  full_name: z.string(),
  role,
  active: z.boolean(),
  /** The thread's counter when they joined. Earlier messages were not sent to them. */
  joined_seq: z.int(),
  last_read_seq: z.int(),
  last_read_at: instant.nullable(),
  /** Whether a notification can reach one of their phones. */
  alerts_on: z.boolean(),
});
export type ThreadMember = z.infer<typeof threadMember>;

export type ReadMarker = Pick<ThreadMember, 'thread_id' | 'user_id' | 'last_read_seq' | 'last_read_at'>;

const unreadCounts = { unread_count: z.int(), unread_urgent: z.int() };

export const threadUnread = z.object({ thread_id: id, ...unreadCounts });
export type ThreadUnread = z.infer<typeof threadUnread>;

/** A thread as one of its members sees it. */
export const thread = z.object({
  id,
  practice_id: id,
  patient_id: id.nullable(),
  subject: z.string().nullable(),
  created_by: id,
  created_at: instant,
  seq: z.int(),
  /** The number of its latest deletion, or 0. A copy from before that may hold erased text. */
  deleted_seq: z.int(),
  active_at: instant,
  patient: z
    .object({ id, first_name: z.string(), last_name: z.string(), date_of_birth: plainDate })
    .nullable(),
  members: z.array(threadMember),
  last_message: message.nullable(),
  ...unreadCounts,
});
export type Thread = z.infer<typeof thread>;

/** A search result. `match` is the newest message with the words, if they were found in one. */
export const threadMatch = z.object({ thread, match: message.nullable() });
export type ThreadMatch = z.infer<typeof threadMatch>;

export const TOO_MANY_MEMBERS = `A conversation can have at most ${MAX_THREAD_MEMBERS} people`;

export const memberIds = z
  .array(id, 'Choose at least one person')
  .min(1, 'Choose at least one person')
  .max(MAX_THREAD_MEMBERS, TOO_MANY_MEMBERS);

export const threadInput = z.object({
  id: id.optional(),
  member_ids: memberIds,
  patient_id: id.nullish(),
  subject: optionalText('Subject', MAX_SUBJECT_LENGTH),
});
export type ThreadInput = z.output<typeof threadInput>;

/** Anyone may leave. Removing someone else is for whoever started the thread, or an administrator in it. */
export function canRemoveMember(
  { created_by }: Pick<Thread, 'created_by'>,
  remover: Pick<User, 'id' | 'is_admin'>,
  user_id: string,
): boolean {
  return remover.id === user_id || remover.id === created_by || remover.is_admin;
}

/** Most recently active first, and each once: a thread can move between pages while they load. */
export function byActivity(threads: Thread[]): Thread[] {
  return [...new Map(threads.map((each) => [each.id, each])).values()].sort((a, b) =>
    b.active_at.localeCompare(a.active_at),
  );
}

/** The plain conversation that two people already have, if that is what is being asked for again. */
export function existingConversation(
  threads: Thread[],
  { member_ids, subject, patient_id }: ThreadInput,
): Thread | undefined {
  if (member_ids.length !== 1 || subject || patient_id) return undefined;
  return threads.find(
    (each) =>
      !each.subject &&
      !each.patient_id &&
      each.members.length === 2 &&
      each.members.some(({ user_id }) => user_id === member_ids[0]),
  );
}
