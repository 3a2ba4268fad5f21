import { DAY_MS } from '../common/durations';
import type { Appointment } from '../schedule/appointment';

export const CACHE_LIFETIME_MS = DAY_MS;
export const CHARTS_PER_FETCH = 20;
export const MAX_CHARTS_AHEAD = 300;

type Visit = Pick<Appointment, 'patient_id' | 'provider_id' | 'status' | 'starts_at'>;

/** Whose charts to have ready, most needed first: one's own patients, then by time. */
export function patientsAhead(visits: Visit[], user_id: string): string[] {
  const expected = visits
    .filter(({ status }) => status !== 'cancelled')
    .sort(
      (a, b) =>
        Number(b.provider_id === user_id) - Number(a.provider_id === user_id) ||
        a.starts_at.localeCompare(b.starts_at),
    );
  return [...new Set(expected.map(({ patient_id }) => patient_id))].slice(0, MAX_CHARTS_AHEAD);
}
