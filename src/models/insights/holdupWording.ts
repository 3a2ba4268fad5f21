import { daysBetween } from '../common/calendar';
import { formatCount, formatDate } from '../common/formats';

/** `Expires in 24 days`, `Expires today`, `Expired Jan 2, 2027`. A registration is valid through its last day. */
export function describeExpiry(expires_on: string, today: string): string {
  const days = daysBetween(today, expires_on);
  if (days < 0) return `Expired ${formatDate(expires_on)}`;
  return `Expires ${['today', 'tomorrow'][days] ?? `in ${formatCount(days, 'day')}`}`;
}
