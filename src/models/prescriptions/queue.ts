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
