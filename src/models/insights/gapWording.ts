import { daysBetween } from '../common/calendar';
import { formatCount, formatShortDate } from '../common/formats';
import type { SupplyGap } from './views';

/** `Runs out today`, `Runs out Feb 4`, `Ran out Jan 2`. */
export function describeRunOut(runs_out: string, today: string): string {
  const days = daysBetween(today, runs_out);
  if (days < 0) return `Ran out ${formatShortDate(runs_out)}`;
  return `Runs out ${['today', 'tomorrow'][days] ?? formatShortDate(runs_out)}`;
}

export function describeOpenedGap({
  drug_name,
  strength,
  runs_out,
  next_visit,
  gap_days,
}: SupplyGap): string {
  const start = `${drug_name} ${strength} is prescribed until ${formatShortDate(runs_out)}`;
  return next_visit && gap_days
    ? `${start}, which leaves ${formatCount(gap_days, 'day')} before the visit on ${formatShortDate(next_visit)}.`
    : `${start}, and no other visit is booked.`;
}
