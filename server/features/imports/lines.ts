import {
  OUTCOME_LABELS,
  RECORD_LABELS,
  type ImportLine,
  type LineOutcome,
} from '../../../src/models/imports/importRun';
import type { PlatformActor, UserActor } from '../../db/actor';
import type { Database, Tx } from '../../db/database';
import { csvHeader, toCsv } from '../../files/csv';

export function linesAfter(
  tx: Tx,
  run_id: string,
  outcome: LineOutcome,
  after: number,
  limit: number,
): Promise<(ImportLine & { content: string | null })[]> {
  return tx.db
    .selectFrom('import_line')
    .select(['position', 'outcome', 'type', 'place', 'subject', 'reason', 'content'])
    .where('run_id', '=', run_id)
    .where('outcome', '=', outcome)
    .where('position', '>', after)
    .orderBy('position')
    .limit(limit)
    .execute();
}

/** Everything that needs a person's eye, as CSV. */
export async function* skippedCsv(
  database: Database,
  actor: UserActor | PlatformActor,
  run_id: string,
): AsyncGenerator<string> {
  yield csvHeader(['Outcome', 'Where', 'Kind', 'Record', 'Reason', 'Row as written']);
  for (const outcome of ['skipped', 'held', 'notice'] as const) {
    for (let after: number | undefined = 0; after !== undefined;) {
      const from: number = after;
      const lines = await database.withActor(actor, (tx) => linesAfter(tx, run_id, outcome, from, 2000));
      yield toCsv(
        lines.map((line) => [
          OUTCOME_LABELS[outcome],
          line.place,
          RECORD_LABELS[line.type],
          line.subject,
          line.reason,
          line.content,
        ]),
      );
      after = lines.at(-1)?.position;
    }
  }
}
