import type { ClinicalItem, ItemKind } from './clinicalItem';

/** How moments are written for this reader. */
export interface DateWriter {
  date: (at: string) => string;
  dateTime: (at: string) => string;
}

/** `Mar 4, 2026 · Dana Lee`, or `Mar 4, 2026 · Previous system`. */
export function describeOrigin(item: ClinicalItem, dates: DateWriter): string {
  // A vital sign may be taken several times in a day.
  const write = item.kind === 'vital' ? dates.dateTime : dates.date;
  const when = item.undated ? 'Date not recorded' : write(item.recorded_at);
  const where = item.source ?? item.recorded_by_name ?? 'Entered here';
  return `${when} · ${where}`;
}

function stoppedLabel(kind: ItemKind): string {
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
export function describeEnd(item: ClinicalItem, dates: DateWriter): string | null {
  if (item.active || !item.ended_at) return null;
  const by = item.ended_by_name ? ` by ${item.ended_by_name}` : '';
  return `${endLabel(item)} ${dates.date(item.ended_at)}${by}`;
}

export function searchWords(text: string): string[] {
  return text.toLowerCase().split(/\s+/).filter(Boolean);
}

/** Whether an item's title and text hold every word. The server's paged search does the same in SQL. */
export function mentions({ title, detail }: ClinicalItem, words: string[]): boolean {
  const text = `${title} ${detail ?? ''}`.toLowerCase();
  return words.every((word) => text.includes(word));
}

/** A title for a summary, without the category that SNOMED appends: `Peanut (substance)` is `Peanut`. */
export function shortTitle({ title }: Pick<ClinicalItem, 'title'>): string {
  return title.replace(/ \((substance|finding|disorder|situation|organism|product)\)$/, '');
}
