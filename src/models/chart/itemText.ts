import { dateIn } from '../common/calendar';
import { formatDate } from '../common/formats';
import type { ClinicalItem, ItemKind } from './clinicalItem';

/** `Mar 4, 2026 · Dana Lee`, or `Mar 4, 2026 · From FHIR import`. */
export function describeOrigin(item: ClinicalItem, timeZone: string): string {
  const when = item.undated ? 'Date not recorded' : formatDate(dateIn(item.recorded_at, timeZone));
  const where = item.source ? `From ${item.source}` : (item.recorded_by_name ?? 'Entered here');
  return `${when} · ${where}`;
}

export function stoppedLabel(kind: ItemKind): string {
  if (kind === 'medication') return 'Stopped';
  return kind === 'problem' ? 'Resolved' : 'Inactive';
}

/** The status of an item that is not active. */
export function endLabel({ kind, end_reason }: ClinicalItem): string {
  if (end_reason === 'entered_in_error') return 'Entered in error';
  if (end_reason === 'corrected') return 'Corrected';
  // A source that says only "not active" has not said that a problem resolved.
  return end_reason ? stoppedLabel(kind) : 'Inactive';
}

/** `Stopped Mar 4, 2026 by Dana Lee`; null when nobody recorded when it ended. */
export function describeEnd(item: ClinicalItem, timeZone: string): string | null {
  if (item.active || !item.ended_at) return null;
  const by = item.ended_by_name ? ` by ${item.ended_by_name}` : '';
  return `${endLabel(item)} ${formatDate(dateIn(item.ended_at, timeZone))}${by}`;
}

export function searchWords(text: string): string[] {
  return text.toLowerCase().split(/\s+/).filter(Boolean);
}

/** Whether an item's title and text hold every word. The server's paged search does the same in SQL. */
export function mentions({ title, detail }: ClinicalItem, words: string[]): boolean {
  const text = `${title} ${detail ?? ''}`.toLowerCase();
  return words.every((word) => text.includes(word));
}
