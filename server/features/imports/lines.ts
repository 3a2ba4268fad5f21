import {
  OUTCOME_LABELS,
  RECORD_LABELS,
  type ImportLine,
  type LineOutcome,
} from '../../../src/models/imports/importRun';
import type { PlatformActor, UserActor } from '../../db/actor';
import type { Database, Tx } from '../../db/database';
import { csvHeader, toCsv } from '../../files/csv';
import { causeOf } from './load/causes';

export function linesAfter(
  tx: Tx,
  run_id: string,
  { outcome, cause, after }: { outcome: LineOutcome; cause?: number; after: number },
  limit: number,
): Promise<(ImportLine & { content: string | null })[]> {
  return tx.db
    .selectFrom('import_line')
    .select(['position', 'outcome', 'type', 'place', 'subject', 'reason', 'content'])
    .where('run_id', '=', run_id)
    .where('outcome', '=', outcome)
    .$if(cause !== undefined, (query) => query.where('cause', '=', cause ?? null))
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
  yield csvHeader(['Outcome', 'Where', 'Kind', 'Record', 'Reason', 'Row as written', 'Cause']);
  for (const outcome of ['skipped', 'held', 'notice'] as const) {
    for (let after: number | undefined = 0; after !== undefined;) {
      const from: number = after;
      const lines = await database.withActor(actor, (tx) =>
        linesAfter(tx, run_id, { outcome, after: from }, 2000),
      );
      yield toCsv(
        lines.map((line) => [
          OUTCOME_LABELS[outcome],
          line.place,
          RECORD_LABELS[line.type],
          line.subject,
          line.reason,
          line.content,
          causeOf(line.reason),
        ]),
      );
      after = lines.at(-1)?.position;
    }
  }
}
