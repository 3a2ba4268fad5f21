import { dateIn, daysBetween, type Moment } from '../common/calendar';
import { formatDate, formatTime } from '../common/formats';
import type { Message } from './message';
import type { Thread, ThreadMember } from './thread';

/** Who is reading, and what they call everyone else. */
export interface Reader {
  id: string;
  nameOf: (user_id: string) => string;
  timeZone: string;
  deviceZone: string;
}

export function othersIn({ members }: Pick<Thread, 'members'>, user_id: string): ThreadMember[] {
  return members.filter((each) => each.user_id !== user_id);
}

export function participantsOf(thread: Pick<Thread, 'members'>, user_id: string): string {
  const names = othersIn(thread, user_id).map(({ full_name }) => full_name);
  if (names.length > 3) return `${names.slice(0, 2).join(', ')} +${names.length - 2}`;
  return names.join(', ') || 'Only you';
}

/** What a message says, including those that have no text of their own. */
export function textOf(message: Message, reader: Pick<Reader, 'id' | 'nameOf'>): string {
  if (message.kind === 'text') return message.deleted_at ? 'Message deleted' : message.body;
  const sender = message.sender_id === reader.id ? 'You' : reader.nameOf(message.sender_id);
  if (message.member_id === message.sender_id) return `${sender} left`;
  return `${sender} ${message.kind} ${message.member_id === reader.id ? 'you' : reader.nameOf(message.member_id ?? '')}`;
}

/** A list row's last line. The sender is named unless it can only be the other person. */
export function lastLineOf(
  thread: Thread,
  message: Message | null,
  reader: Pick<Reader, 'id' | 'nameOf'>,
): string {
  if (!message) return 'No messages yet';
  const text = textOf(message, reader);
  if (message.kind !== 'text' || message.deleted_at) return text;
  if (message.sender_id === reader.id) return `You: ${text}`;
  const [only, second] = othersIn(thread, reader.id);
  return !second && only?.user_id === message.sender_id
    ? text
    : `${reader.nameOf(message.sender_id)}: ${text}`;
}

export function dayLabel(date: string, today: string): string {
  const age = daysBetween(date, today);
  if (age <= 0) return 'Today';
  if (age === 1) return 'Yesterday';
  if (age < 7) return formatDate(date, 'dddd');
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'MMM D' : undefined);
}

/** The time for today, and the day otherwise. */
export function whenLabel(at: Moment, now: Moment, { timeZone, deviceZone }: Reader): string {
  const [date, today] = [dateIn(at, timeZone), dateIn(now, timeZone)];
  return date >= today ? formatTime(at, timeZone, deviceZone) : dayLabel(date, today);
}

export function typingLabel(names: string[]): string {
  return names.length === 1 ? `${names[0]} is typing…` : `${names.length} people are typing…`;
}

/** Splits text around the first match, cutting a long lead-in so that the match stays in view. */
export function excerptAround(text: string, words: string): [before: string, match: string, after: string] {
  const start = text.toLowerCase().indexOf(words.toLowerCase());
  if (start < 0 || !words) return [text, '', ''];
  const lead = text.slice(0, start);
  const before = lead.length > 32 ? `…${lead.slice(-28).replace(/^\S*\s/, '')}` : lead;
  return [before, text.slice(start, start + words.length), text.slice(start + words.length)];
}
