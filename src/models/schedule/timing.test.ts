import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { addDays, clockIn, dateIn, daysBetween, instantAt } from '../common/calendar';
import { formatDate, formatTime } from '../common/formats';
import { daysLater, freeTimes, overlaps, repeatsOf, weekOf, weeklyStarts } from './timing';

const NEW_YORK = 'America/New_York';
const seed = 2027;
const date = fc.integer({ min: 0, max: 1500 }).map((days) => addDays('2026-01-01', days));
const clock = fc
  .tuple(fc.integer({ min: 3, max: 23 }), fc.nat(59))
  .map((parts) => parts.map((part) => String(part).padStart(2, '0')).join(':'));
const zone = fc.constantFrom(
  NEW_YORK,
  'America/Los_Angeles',
  'America/Phoenix',
  'Pacific/Guam',
  'Pacific/Pago_Pago',
);

afterEach(() => vi.unstubAllEnvs());

describe.each(['UTC', 'America/Los_Angeles', 'Pacific/Tongatapu'])('on a host in %s', (host) => {
  test('case 7: an evening visit stays on its day, with the zone named on a distant phone', () => {
    vi.stubEnv('TZ', host);
    const at = instantAt('2027-01-15', '19:30', NEW_YORK);
    expect(formatDate(dateIn(at, NEW_YORK))).toBe('Jan 15, 2027');
    expect(formatTime(at, NEW_YORK, 'America/Los_Angeles')).toBe('7:30 PM EST');
    expect(formatTime(at, NEW_YORK, 'America/Toronto')).toBe('7:30 PM');
  });

  test('case 8: a visit moved across the start of daylight saving keeps its time on the clock', () => {
    vi.stubEnv('TZ', host);
    expect(daysLater(instantAt('2027-03-12', '09:00', NEW_YORK), 3, NEW_YORK)).toBe(
      '2027-03-15T13:00:00.000Z',
    );
  });

  test('weekly repeats fall a week apart at the same time on the clock', () => {
    vi.stubEnv('TZ', host);
    const property = fc.property(date, clock, zone, (day, time, timeZone) => {
      weeklyStarts(instantAt(day, time, timeZone), 10, timeZone).forEach((at, week) => {
        expect([daysBetween(day, dateIn(at, timeZone)), clockIn(at, timeZone)]).toEqual([week * 7, time]);
      });
    });
    fc.assert(property, { seed });
  });
});

test('a week runs from Sunday and holds its date', () => {
  expect(weekOf('2027-01-01')).toEqual([
    '2026-12-27',
    '2026-12-28',
    '2026-12-29',
    '2026-12-30',
    '2026-12-31',
    '2027-01-01',
    '2027-01-02',
  ]);
});

test('visits that only touch do not overlap', () => {
  const booked = { starts_at: '2027-01-05T14:00:00Z', duration_min: 30, status: 'scheduled' };
  expect(overlaps({ starts_at: '2027-01-05T14:30:00Z', duration_min: 30 }, booked)).toBe(false);
  expect(overlaps({ starts_at: '2027-01-05T09:29:00-05:00', duration_min: 30 }, booked)).toBe(true);
});

test("free times reach the chosen day's afternoon, and are made up to eight from later weekdays", () => {
  const search = { from: '2027-01-08', duration_min: 20, booked: [], timeZone: NEW_YORK };
  const offered = (time: string) =>
    freeTimes({ ...search, now: Date.parse(instantAt(search.from, time, NEW_YORK)) }).map(
      (at) => `${dateIn(at, NEW_YORK).slice(-2)} ${clockIn(at, NEW_YORK)}`,
    );
  expect(offered('07:00')).toHaveLength(18);
  expect(offered('07:00').at(-1)).toBe('08 16:30');
  expect(offered('15:40').join()).toBe(
    '08 15:45,08 16:15,11 08:00,11 08:30,11 09:00,11 09:30,11 10:00,11 10:30',
  );
});

test('the repeats of a visit are its later weeks with the same details, one to a week, up to a long gap', () => {
  const series = weeklyStarts(instantAt('2027-03-02', '09:00', NEW_YORK), 5, NEW_YORK).map((starts_at) => ({
    starts_at,
    duration_min: 30,
    status: 'scheduled',
    provider_id: 'lee',
    type: 'Follow-up',
    reason: null,
  }));
  const booked = [
    series[0],
    series[1],
    { ...series[2], provider_id: 'okafor' },
    series[3],
    series[3],
    series[4],
  ];
  expect(repeatsOf(series[1], booked, { weeks: 52, timeZone: NEW_YORK })).toEqual([series[3], series[4]]);
  expect(repeatsOf(series[0], booked, { weeks: 2, timeZone: NEW_YORK })).toEqual([series[1]]);
  const separate = [{ ...series[1], reason: 'Knee' }, { ...series[2], duration_min: 60 }, series[4]];
  expect(repeatsOf(series[0], separate, { weeks: 52, timeZone: NEW_YORK })).toEqual([]);
});

test('free times lie ahead, in office hours, and clash with nothing', () => {
  const bookings = fc.array(fc.tuple(fc.nat(2), clock, fc.integer({ min: 5, max: 240 })), { maxLength: 20 });
  const property = fc.property(
    date,
    clock,
    bookings,
    fc.integer({ min: 5, max: 240 }),
    (from, time, spans, duration_min) => {
      const booked = spans.map(([day, at, minutes]) => ({
        starts_at: instantAt(addDays(from, day), at, NEW_YORK),
        duration_min: minutes,
        status: 'scheduled',
      }));
      const now = Date.parse(instantAt(from, time, NEW_YORK));
      const times = freeTimes({ from, duration_min, booked, timeZone: NEW_YORK, now });
      expect(times.length).toBeGreaterThanOrEqual(8);
      for (const starts_at of times) {
        const start = Date.parse(starts_at);
        expect(start).toBeGreaterThanOrEqual(now);
        expect(
          clockIn(start, NEW_YORK) >= '08:00' && clockIn(start + duration_min * 60_000, NEW_YORK) <= '17:00',
        ).toBe(true);
        expect(booked.filter((visit) => overlaps({ starts_at, duration_min }, visit))).toEqual([]);
      }
    },
  );
  fc.assert(property, { seed });
});
