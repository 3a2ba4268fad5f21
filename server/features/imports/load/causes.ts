import {
  namesNoAllergy,
  type ImportCause,
  type LineOutcome,
  type RecordType,
} from '../../../../src/models/imports/importRun';

/** A file can word its faults in endless ways, and the report has to stay small. */
const MOST_CAUSES = 200;

/** A reason without the values that differ from one record to the next. */
export function causeOf(reason: string): string {
  return reason
    .replace(/“[^“]*”/g, '“…”')
    .replace(/\d{4}-\d\d-\d\d|(?<=(?:read as|and it is|character|Row) )-?\d+/g, '…');
}

/** Counts what needs a person's eye by its cause, so that 4,000 lines read as the five things that they are. */
export class Causes {
  private readonly known = new Map<string, ImportCause>();

  /** Returns the cause's id. */
  add(outcome: LineOutcome, type: RecordType, said: string, count = 1): number {
    const keyOf = (reason: string): string => `${outcome} ${type} ${reason}`;
    const own = causeOf(said);
    const reason = this.known.size < MOST_CAUSES || this.known.has(keyOf(own)) ? own : 'Other reasons';
    const cause = this.known.get(keyOf(reason)) ?? {
      id: this.known.size + 1,
      outcome,
      type,
      reason: said,
      count: 0,
    };
    // For as long as every record has the same values, they are shown.
    if (cause.reason !== said || reason !== own) cause.reason = reason;
    this.known.set(keyOf(reason), cause);
    cause.count += count;
    return cause.id;
  }

  list(): ImportCause[] {
    // What a chart has no place for is counted in thousands, and matters least.
    const rank = (cause: ImportCause): number =>
      cause.type === 'other' || namesNoAllergy(cause) ? 2 : cause.type === 'allergy' ? 0 : 1;
    return [...this.known.values()].sort((a, b) => rank(a) - rank(b) || b.count - a.count);
  }
}
