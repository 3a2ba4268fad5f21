/** Keeps the order of arrival, and brings each patient's later requests up beside their oldest. */
export function groupByPatient<T extends { patient_id: string }>(oldestFirst: readonly T[]): [T, ...T[]][] {
  const groups = new Map<string, [T, ...T[]]>();
  for (const request of oldestFirst) {
    const group = groups.get(request.patient_id);
    if (group) group.push(request);
    else groups.set(request.patient_id, [request]);
  }
  return [...groups.values()];
}

/** The next patient down the queue, so that one who was passed over comes round last and not every time. */
export function nextInQueue<T extends { patient_id: string; created_at: string }>(
  oldestFirst: readonly T[],
  finished: Pick<T, 'created_at'>,
): T | undefined {
  const heads = groupByPatient(oldestFirst).map(([oldest]) => oldest);
  return heads.find(({ created_at }) => created_at >= finished.created_at) ?? heads[0];
}
