import { sql } from 'kysely';
import { CHART_DIGITS, CHART_PREFIX, generatedChartNumber } from '../../../src/models/patients/chartNumber';
import type { Tx } from '../../db/database';

const LOWEST = generatedChartNumber(0);
const HIGHEST = generatedChartNumber('9'.repeat(CHART_DIGITS));
const SHAPE = `^${CHART_PREFIX}[0-9]{${CHART_DIGITS}}$`;

/** Reserves unused chart numbers, above any of the same shape that were typed or imported. */
export async function allocateChartNumbers(tx: Tx, count: number): Promise<string[]> {
  if (count === 0) return [];
  const { rows } = await sql<{ last_number: number }>`
    insert into chart_counter (practice_id, last_number)
    values (${tx.practice_id}, ${count} + coalesce((
      select right(chart_number, ${CHART_DIGITS})::integer from patient
      where chart_number between ${LOWEST} and ${HIGHEST} and chart_number ~ ${SHAPE}
      order by chart_number desc limit 1), 0))
    on conflict (practice_id) do update
      set last_number = greatest(chart_counter.last_number + ${count}, excluded.last_number)
    returning last_number`.execute(tx.db);
  return rows.flatMap(({ last_number }) =>
    Array.from({ length: count }, (_, index) => generatedChartNumber(last_number - count + 1 + index)),
  );
}
