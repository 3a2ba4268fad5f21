import { LRUCache } from 'lru-cache';
import { instantAt } from '../../../../src/models/common/calendar';
import { plainDate } from '../../../../src/models/common/fields';

// A time zone look-up costs more than all the rest of reading a record.
const hours = new LRUCache<string, number>({ max: 50_000 });

export interface Clock {
  hour: number;
  minute: number;
  second: number;
  /** Minutes east of UTC; null for the practice's own clock. */
  offset: number | null;
}

/** A date without a time is taken as midday, which is the same date in every nearby zone. */
const MIDDAY: Clock = { hour: 12, minute: 0, second: 0, offset: null };

export function momentOf(date: string, clock: Clock | null, timeZone: string): string {
  const { hour, minute, second, offset } = clock ?? MIDDAY;
  const onTheHour = `${String(hour).padStart(2, '0')}:00`;
  let start: number | undefined;
  if (offset === null) {
    const key = `${timeZone} ${date} ${onTheHour}`;
    start = hours.get(key);
    if (start === undefined) hours.set(key, (start = Date.parse(instantAt(date, onTheHour, timeZone))));
  } else start = Date.parse(`${date}T${onTheHour}Z`) - offset * 60_000;
  return new Date(start + Math.round((minute * 60 + second) * 1000)).toISOString();
}

const CLOCK =
  /^(\d{1,2})(?::(\d{2})(?::(\d{2}(?:\.\d+)?))?)? ?(?:([ap])\.?m?\.?)? ?(?:(z|utc|gmt)|([+-])(\d{2}):?(\d{2})?)?$/i;

/** `9:05 AM`, `2pm`, `14:30:00Z`, `09:00-0500`; null for anything else. */
export function parseClock(text: string): Clock | null {
  const [, hourText, minute, second = 0, half, utc, sign, zoneHours, zoneMinutes = 0] =
    CLOCK.exec(text) ?? [];
  if (!hourText || (!minute && !half)) return null;
  const written = Number(hourText);
  if (written > (half ? 12 : 23) || Number(minute) > 59 || Number(second) > 60) return null;
  const east = sign ? Number(`${sign}1`) * (Number(zoneHours) * 60 + Number(zoneMinutes)) : null;
  return {
    hour: half ? (written % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : written,
    minute: Number(minute ?? 0),
    second: Number(second),
    offset: utc ? 0 : east,
  };
}

/** Reads ISO 8601 as FHIR writes it, in which a year or a month may stand alone. */
export function isoMoment(text: string, timeZone: string): string | null {
  const [, year, month = '01', day = '01', time] =
    /^(\d{4})(?:-(\d\d)(?:-(\d\d)(?:[T ](.+))?)?)?$/.exec(text) ?? [];
  const date = `${year}-${month}-${day}`;
  const clock = time ? parseClock(time) : null;
  if (!year || (time && !clock) || !plainDate.safeParse(date).success) return null;
  return momentOf(date, clock, timeZone);
}
