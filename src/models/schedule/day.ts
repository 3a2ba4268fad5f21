import { dateIn } from '../common/calendar';
import { HOUR_MS } from '../common/durations';
import { foldName } from '../patients/names';
import { isOpen, type Appointment, type AppointmentStatus, type ListedAppointment } from './appointment';
import { endOf, type Booking } from './timing';

const RUNNING_LATE_MS = HOUR_MS;
const MAX_ROOMS_OFFERED = 12;

const NEXT_STATUSES: Record<AppointmentStatus, AppointmentStatus[]> = {
  scheduled: ['checked_in', 'completed', 'no_show', 'cancelled'],
  checked_in: ['completed', 'scheduled', 'cancelled'],
  completed: ['scheduled'],
  cancelled: ['scheduled'],
  no_show: ['checked_in', 'scheduled'],
};

/** Whether the patient is still to arrive. */
export function isExpected({ status, patient }: ListedAppointment): boolean {
  return status === 'scheduled' && !patient.deceased;
}

/** What a person may be offered. Nobody arrives for, finishes or misses a visit on a later day. */
export function nextStatuses(status: AppointmentStatus, isOnLaterDay: boolean): AppointmentStatus[] {
  return NEXT_STATUSES[status].filter(
    (next) => !isOnLaterDay || next === 'cancelled' || next === 'scheduled',
  );
}

/**
 * What else a move changes. A cancelled or missed visit that is moved to today or later is expected again,
 * and nobody stays checked in, or in a room, for a visit on a later day.
 */
export function effectOfMove(
  status: AppointmentStatus,
  starts_at: string,
  { now, timeZone }: { now: number; timeZone: string },
): Partial<Pick<Appointment, 'status' | 'room'>> {
  if (status === 'scheduled') return {};
  const [day, today] = [dateIn(starts_at, timeZone), dateIn(now, timeZone)];
  if (day > today) return { status: 'scheduled', room: null };
  const wasOff = status === 'cancelled' || status === 'no_show';
  return wasOff && day === today ? { status: 'scheduled' } : {};
}

/** Where the day's work has come to: the first visit still to be seen, unless it was left open long ago. */
export function currentVisit<Visit extends Booking>(
  visits: readonly Visit[],
  now: number,
): Visit | undefined {
  return visits.find((visit) => isOpen(visit) && endOf(visit) + RUNNING_LATE_MS > now);
}

/** The rooms in use on a day, `2` before `10`. */
export function roomsOf(visits: readonly Pick<Appointment, 'room'>[]): string[] {
  return [...new Set(visits.flatMap(({ room }) => room ?? []))]
    .sort((a, b) => a.localeCompare(b, 'en', { numeric: true }))
    .slice(0, MAX_ROOMS_OFFERED);
}

/** The rooms that other checked-in patients are in. */
export function roomsTaken(visits: readonly Appointment[], except: string): string[] {
  return roomsOf(visits.filter(({ id, status }) => status === 'checked_in' && id !== except));
}

/** The ids of the day's patients who share a family name and first initial with another of them. */
export function lookAlikes(visits: readonly Pick<ListedAppointment, 'patient'>[]): Set<string> {
  const idsByName = new Map<string, Set<string>>();
  for (const { patient } of visits) {
    const name = `${foldName(patient.last_name)} ${foldName(patient.first_name).charAt(0)}`;
    idsByName.set(name, (idsByName.get(name) ?? new Set<string>()).add(patient.id));
  }
  return new Set([...idsByName.values()].flatMap((ids) => (ids.size > 1 ? [...ids] : [])));
}

/** Whether a visit is booked with someone who no longer sees patients. No `providers` means that they are not known yet. */
export function hasFormerProvider(
  visit: Pick<Appointment, 'provider_id'>,
  providers: readonly { id: string }[],
): boolean {
  return providers.length > 0 && !providers.some(({ id }) => id === visit.provider_id);
}
