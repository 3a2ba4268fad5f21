import dayjs from 'dayjs';
import { clockIn, dateIn, type Moment } from './calendar';

export const NOT_RECORDED = 'Not recorded';

/** `Mar 4, 1961`, from a plain date, whatever the device's locale. */
export function formatDate(date: string, pattern = 'MMM D, YYYY'): string {
  return dayjs(`${date}T12:00`).format(pattern);
}

/** `Mar 4`, where the year is plain from the context. */
export function formatShortDate(date: string): string {
  return formatDate(date, 'MMM D');
}

/** `9:05 AM`, from `HH:MM`. */
export function formatClock(clock: string): string {
  return dayjs(`2000-01-01T${clock}`).format('h:mm A');
}

/** `9:05 AM` in the practice's zone, which is named when the device's clock shows another time. */
export function formatTime(at: Moment, timeZone: string, deviceZone: string = timeZone): string {
  const clock = clockIn(at, timeZone);
  if (clock === clockIn(at, deviceZone)) return formatClock(clock);
  const parts = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'short' }).formatToParts(
    new Date(at),
  );
  return `${formatClock(clock)} ${parts.find(({ type }) => type === 'timeZoneName')?.value ?? timeZone}`;
}

export function formatDateTime(at: Moment, timeZone: string, deviceZone: string = timeZone): string {
  return `${formatDate(dateIn(at, timeZone))}, ${formatTime(at, timeZone, deviceZone)}`;
}

const numbers = new Intl.NumberFormat('en-US', { maximumFractionDigits: 6 });

/** `0.5`, `5`, `1,000`; never `.5` or `5.0`. */
export function formatNumber(value: number): string {
  return numbers.format(value);
}

/** `1 day`, `3 days`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
