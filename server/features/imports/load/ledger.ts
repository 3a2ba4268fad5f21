import type {
  Counts,
  ImportLine,
  LineOutcome,
  Outcome,
  RecordType,
} from '../../../../src/models/imports/importRun';
import { toCsv } from '../../../files/csv';
import type { Located, SkippedRecord } from '../records/record';
import { tidy, tidyLines } from '../records/text';
import { Causes } from './causes';

export type Line = ImportLine & { content: string | null; cause: number | null };

/** How many lines of each outcome are kept. Counts go on past these. */
const KEPT: Record<LineOutcome, number> = {
  new: 500,
  changed: 5000,
  unchanged: 500,
  held: 1_000_000,
  skipped: 1_000_000,
  notice: 1_000_000,
};

/** Gives every record exactly one outcome, so that the counts add up. */
export class Ledger {
  readonly counts: Counts = {};
  readonly causes = new Causes();
  notices = 0;
  refused_files = 0;
  /** Those not yet stored. */
  readonly lines: Line[] = [];
  private readonly positions = new Map<LineOutcome, number>();

  enter(record: Located, type: RecordType, outcome: Outcome, subject: string, reason = '', count = 1): void {
    const tally = (this.counts[type] ??= { read: 0, new: 0, changed: 0, unchanged: 0, held: 0, skipped: 0 });
    tally.read += count;
    tally[outcome] += count;
    this.write(record, type, outcome, subject, reason, count);
    if (outcome !== 'skipped')
      for (const notice of record.notices ?? []) this.notice(record, type, subject, notice);
  }

  skip(record: SkippedRecord): void {
    if (record.refused_file) this.refused_files += 1;
    this.enter(record, record.of, 'skipped', record.subject, record.reason, record.count);
  }

  notice(record: Located, type: RecordType, subject: string, reason: string): void {
    this.notices += 1;
    this.write(record, type, 'notice', subject, reason);
  }

  private write(
    record: Located,
    type: RecordType,
    outcome: LineOutcome,
    subject: string,
    reason: string,
    count = 1,
  ): void {
    const position = (this.positions.get(outcome) ?? 0) + 1;
    const faulty = outcome === 'skipped' || outcome === 'notice' || outcome === 'held';
    const cause = faulty ? this.causes.add(outcome, type, tidy(reason), count) : null;
    // Whatever is wrong with an allergy is always written down.
    if (position > KEPT[outcome] && !(faulty && type === 'allergy')) return;
    this.positions.set(outcome, position);
    this.lines.push({
      position,
      outcome,
      type,
      cause,
      place: tidy(record.where),
      subject: tidy(subject.slice(0, 300)),
      reason: tidy(reason),
      content: faulty && record.cells ? tidyLines(toCsv([record.cells]).slice(0, 5000)) : null,
    });
  }
}
