import { daysBetween } from '../common/calendar';
import type { Patient, Sex } from './patient';

export const SEX_LABELS: Record<Sex, string> = {
  female: 'Female',
  male: 'Male',
  other: 'Other',
  unknown: 'Unknown',
};

export function monthsOld(born: string, on: string): number {
  const monthOf = (date: string): number => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
  return monthOf(on) - monthOf(born) - (on.slice(8) < born.slice(8) ? 1 : 0);
}

/** `63 y`; under two years `14 mo`; under a month `12 d`. */
export function formatAge(date_of_birth: string, today: string): string {
  const months = monthsOld(date_of_birth, today);
  if (months < 1) return `${Math.max(0, daysBetween(date_of_birth, today))} d`;
  return months < 24 ? `${months} mo` : `${Math.floor(months / 12)} y`;
}

export type Address = Pick<Patient, 'address_line' | 'city' | 'region' | 'postal_code'>;

/** `12 Elm St, Albany, NY 12207`, or null when no part is recorded. */
export function formatAddress({ address_line, city, region, postal_code }: Address): string | null {
  const area = [region, postal_code].filter(Boolean).join(' ');
  return [address_line, city, area].filter(Boolean).join(', ') || null;
}

/** A controlled prescription must carry the patient's whole address. */
export function hasFullAddress({ address_line, city, region, postal_code }: Address): boolean {
  return Boolean(address_line && city && region && postal_code);
}
