import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { memoize } from 'es-toolkit';
import { DAY_MS } from './durations';
import { remembered } from './remembered';

dayjs.extend(utc);
dayjs.extend(timezone);

/** An ISO 8601 time, a Date or epoch milliseconds. */
export type Moment = string | number | Date;

// Arithmetic is done on plain dates: adding days to a zoned dayjs value keeps a stale UTC offset.
export function addDays(date: string, days: number): string {
  const moved = new Date(dayjs.utc(date).valueOf() + Math.round(days) * DAY_MS);
  // dayjs's format() costs many times the rest, and a list calls this thousands of times.
  return Number.isNaN(moved.getTime()) ? 'Invalid Date' : moved.toISOString().slice(0, 10);
}

export function addMonths(date: string, months: number): string {
  return dayjs.utc(date).add(months, 'month').format('YYYY-MM-DD');
}

/** Whole days from one date to another; negative when `to` is earlier. */
export function daysBetween(from: string, to: string): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'day');
}

/** 0 is Sunday. */
export function weekdayOf(date: string): number {
  return dayjs.utc(date).day();
}

// dayjs's .tz() builds a formatter on every call and reads the result in the host's zone.
const wallClocks = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
);

function wallClock(at: Moment, timeZone: string): string {
  return wallClocks(timeZone).format(new Date(at));
}

/** The calendar day on which a moment falls in a time zone. */
export function dateIn(at: Moment, timeZone: string): string {
  return wallClock(at, timeZone).slice(0, 10);
}

/** The time on the wall, `HH:MM`. */
export function clockIn(at: Moment, timeZone: string): string {
  return wallClock(at, timeZone).slice(11, 16);
}

/** The moment at which a zone's clocks show `HH:MM` on a date. */
export const instantAt = remembered((date: string, clock: string, timeZone: string): string => {
  const offset = dayjs.tz(`${date} ${clock}`, timeZone).utcOffset();
  return dayjs.utc(`${date} ${clock}`).subtract(offset, 'minute').toISOString();
});
