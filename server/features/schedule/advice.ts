import type * as z from 'zod';
import type * as api from '../../../src/interfaces/contract/schedule';
import { dateIn } from '../../../src/models/common/calendar';
import { found } from '../../../src/models/common/errors';
import {
  type BookingAdvice,
  type ListedAppointment,
  usualProviderId,
  type VisitToEdit,
} from '../../../src/models/schedule/appointment';
import {
  FREE_TIME_DAYS,
  freeTimes,
  overlaps,
  repeatsOf,
  weeklyStarts,
} from '../../../src/models/schedule/timing';
import type { Tx } from '../../db/database';
import { practiceTimeZone } from '../../db/practiceClock';
import { clinicalSummary } from '../chart/service';
import { auditView } from '../patients/service';
import { bookingsOf, visitById, visitsNear, visitsOfPatient, visitsWithFormerProviders } from './queries';

type Booking = z.output<typeof api.listOverlaps.query>;
type Search = z.output<typeof api.listFreeTimes.query>;

export async function overlapsOf(tx: Tx, booking: Booking): Promise<ListedAppointment[]> {
  const { duration_min, weeks, except } = booking;
  const timeZone = await practiceTimeZone(tx);
  const starts = weeklyStarts(booking.starts_at, weeks, timeZone);
  const near = await visitsNear(tx, starts, booking);
  const first = near.find(({ id }) => id === except);
  const theirs = near.filter(({ patient_id }) => patient_id === first?.patient_id);
  const own = first ? [first, ...repeatsOf(first, theirs, { weeks, timeZone })] : [];
  return near.filter(
    (visit) =>
      !own.includes(visit) && starts.some((starts_at) => overlaps({ starts_at, duration_min }, visit)),
  );
}

export async function freeTimesOf(tx: Tx, search: Search): Promise<string[]> {
  const [booked, timeZone] = await Promise.all([
    bookingsOf(tx, search.provider_id, search.from, FREE_TIME_DAYS),
    practiceTimeZone(tx),
  ]);
  return freeTimes({ ...search, booked, timeZone, now: Date.now() });
}

export async function adviseBooking(
  tx: Tx,
  patient_id: string,
  search: z.output<typeof api.getBookingAdvice.query>,
): Promise<BookingAdvice> {
  const visits = await visitsOfPatient(tx, patient_id);
  const provider_id = search.provider_id ?? usualProviderId(visits);
  if (!provider_id) return { visits, free_times: null };
  return { visits, free_times: { provider_id, items: await freeTimesOf(tx, { ...search, provider_id }) } };
}

export async function readVisitToEdit(tx: Tx, id: string): Promise<VisitToEdit> {
  const [stored, timeZone] = await Promise.all([visitById(tx, id), practiceTimeZone(tx)]);
  const visit = found(stored, 'Appointment');
  const { provider_id, patient_id, starts_at, duration_min } = visit;
  const from = dateIn(starts_at, timeZone);
  const [{ allergy_state, allergies, allergy_statement }, free, overlapping] = await Promise.all([
    clinicalSummary(tx, patient_id),
    freeTimesOf(tx, { provider_id, from, duration_min }),
    overlapsOf(tx, { provider_id, patient_id, starts_at, duration_min, weeks: 1, except: id }),
    auditView(tx, patient_id, { part: 'allergy' }),
  ]);
  return {
    ...visit,
    allergy_state,
    allergies,
    allergy_statement,
    free_times: { from, items: free },
    overlaps: overlapping,
  };
}

/** The visits of a day that need another provider. */
export function strandedVisits(tx: Tx, date: string): Promise<ListedAppointment[]> {
  return visitsWithFormerProviders(tx, date);
}

/** The provider of the patient's present or next visit, or else of the last. */
export async function providerSeeing(tx: Tx, patient_id: string): Promise<string | null> {
  const { items, last } = await visitsOfPatient(tx, patient_id);
  return (items[0] ?? last)?.provider_id ?? null;
}
