import { actorOf, type AuditEntry } from '../../../src/models/audit/auditEvent';
import { clockIn, dateIn } from '../../../src/models/common/calendar';
import type { UserActor } from '../../db/actor';
import { csvHeader, toCsv, type Cell } from '../../files/csv';
import type { Platform } from '../../platform';
import { olderThan, readEntries, type Condition } from './search';

const ROWS_PER_READ = 2000;

const COLUMNS: Record<string, (entry: AuditEntry, timeZone: string) => Cell> = {
  'Time (UTC)': ({ at }) => at,
  'Practice time': ({ at }, timeZone) => `${dateIn(at, timeZone)} ${clockIn(at, timeZone)}`,
  Person: actorOf,
  Record: ({ entity }) => entity,
  Action: ({ action }) => action,
  Outcome: ({ outcome }) => outcome,
  Patient: ({ patient_name }) => patient_name,
  'Chart number': ({ chart_number }) => chart_number,
  Account: ({ subject_name }) => subject_name,
  Detail: ({ detail }) => JSON.stringify(detail),
  'Event id': ({ id }) => id,
  'Person id': ({ actor_id }) => actor_id,
  'Record id': ({ entity_id }) => entity_id,
  'Patient id': ({ patient_id }) => patient_id,
};

/** The matching events as CSV, read a page at a time, so that a slow download holds no transaction open. */
export async function* auditCsv(
  platform: Platform,
  actor: UserActor,
  conditions: Condition[],
  timeZone: string,
): AsyncGenerator<string> {
  yield csvHeader(Object.keys(COLUMNS));
  const cells = Object.values(COLUMNS);
  for (let page = conditions; ;) {
    const entries = await platform.database.withActor(actor, (tx) => readEntries(tx, page, ROWS_PER_READ));
    const last = entries.at(-1);
    if (!last) return;
    yield toCsv(entries.map((entry) => cells.map((cell) => cell(entry, timeZone))));
    page = [...conditions, olderThan(last.id)];
  }
}
