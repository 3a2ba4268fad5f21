import { groupBy } from 'es-toolkit';

/** Keeps the order of arrival, and brings each patient's later requests up beside their oldest. */
export function groupByPatient<T extends { patient_id: string }>(oldestFirst: readonly T[]): [T, ...T[]][] {
  return Object.values(groupBy(oldestFirst, ({ patient_id }) => patient_id)) as [T, ...T[]][];
}

/** The next patient down the queue, so that one who was passed over comes round last and not every time. */
export function nextInQueue<T extends { patient_id: string; created_at: string }>(
  oldestFirst: readonly T[],
  finished: Pick<T, 'created_at'>,
): T | undefined {
  const heads = groupByPatient(oldestFirst).map(([oldest]) => oldest);
  return heads.find(({ created_at }) => created_at >= finished.created_at) ?? heads[0];
}
