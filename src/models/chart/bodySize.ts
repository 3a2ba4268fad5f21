import { monthsOld } from '../patients/demographics';
import type { ClinicalItem } from './clinicalItem';
import { vitalSeries } from './trends';
import { convertVital, displayUnit, formatReading, VITALS, type VitalName, type VitalType } from './vitals';

const ADULT_MONTHS = 18 * 12;

/** In pounds and inches. The general ranges admit a newborn, so they miss an adult's 15.4 lb, or kilograms typed as pounds. */
const LIMITS: Partial<Record<VitalName, { adultLeast: number; change: number }>> = {
  weight: { adultLeast: 70, change: 0.2 },
  height: { adultLeast: 48, change: 0.05 },
};

interface Known {
  date_of_birth: string;
  today: string;
  /** The vital signs from before this reading. */
  vitals: readonly ClinicalItem[];
}

/** Why a weight or height is unlikely for this patient, or null. A child may grow by any amount. */
export function bodySizeDoubt(
  reading: { name: VitalName; value: number | null; unit: string },
  { date_of_birth, today, vitals }: Known,
): string | null {
  const limits = LIMITS[reading.name];
  if (!limits || reading.value === null) return null;
  const { title, units }: VitalType = VITALS[reading.name];
  const value = convertVital(reading.value, reading.unit, units[0]);
  const shown = `${title} of ${formatReading(reading)}`;
  const isAdultOn = (date: string): boolean => monthsOld(date_of_birth, date) >= ADULT_MONTHS;

  const last = vitalSeries(vitals).find((series) => series.title === title)?.latest;
  const unit = displayUnit(last?.unit ?? '');
  if (!last?.value || !units.includes(unit))
    return isAdultOn(today) && value < limits.adultLeast ? `${shown} is unusual for an adult` : null;

  const change = value / convertVital(last.value, unit, units[0]) - 1;
  const isFar = (isAdultOn(last.recorded_at.slice(0, 10)) ? Math.abs(change) : -change) > limits.change;
  return isFar ? `${shown} is far from the last, ${formatReading(last)}` : null;
}
