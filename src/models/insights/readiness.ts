import { type Credentials, RENEWAL_DAYS } from '../accounts/credentials';
import type { User } from '../accounts/user';
import { allergyStatusOf } from '../chart/allergies';
import { daysBetween } from '../common/calendar';
import { HOUR_MS } from '../common/durations';
import { hasFullAddress } from '../patients/demographics';
import { actionsFor } from '../prescriptions/actions';
import type { ListedPrescription } from '../prescriptions/views';
import type { ListedAppointment } from '../schedule/appointment';
import type { Holdup, HoldupOf } from './holdups';

export interface ExpectedPatient extends Omit<HoldupOf<'address'>, 'kind'> {
  /** Every allergy entry of the chart, past ones too. */
  allergies: Parameters<typeof allergyStatusOf>[0];
}

export interface SyncState {
  source: string;
  every_hours: number;
  last_started_at: string | null;
  last_success_at: string | null;
  error: string | null;
  running: boolean;
}

export interface ReadinessFacts {
  viewer: Pick<User, 'id' | 'role' | 'is_admin'>;
  /** Those with a visit on the next clinic day or a request to be signed: a provider's own, or everyone's. */
  patients: ExpectedPatient[];
  /** Failed prescriptions that nobody has dealt with. */
  failed: ListedPrescription[];
  /** The next clinic day's visits whose provider has left. */
  stranded: ListedAppointment[];
  prescribers: Pick<Credentials, 'full_name' | 'grant_entered_at' | 'registrations'>[];
  own_authenticators: number;
  sync: SyncState | null;
}

/** The last pull failed, or two in a row that were due have not succeeded. */
function hasStopped(
  { error, every_hours, last_started_at, last_success_at }: SyncState,
  now: number,
): boolean {
  if (error) return true;
  const since = last_success_at ?? last_started_at;
  return every_hours > 0 && since !== null && now - Date.parse(since) > (2 * every_hours + 1) * HOUR_MS;
}

function syncHoldups(sync: SyncState | null, now: number): Holdup[] {
  if (!sync || !hasStopped(sync, now)) return [];
  const { source, last_success_at, error, running } = sync;
  return [{ kind: 'sync', source, last_success_at, error, retrying: running }];
}

/** Soonest first. One that a later registration in the same state takes over from is left out. */
function registrationHoldups(prescribers: ReadinessFacts['prescribers'], today: string): Holdup[] {
  const lines = prescribers.flatMap(({ full_name, grant_entered_at, registrations }) =>
    registrations.flatMap(({ expires_on, ...registration }): HoldupOf<'registration'>[] => {
      if (expires_on === null || daysBetween(today, expires_on) > RENEWAL_DAYS) return [];
      const succeeded = registrations.some(
        (other) => other.state === registration.state && (other.expires_on ?? '') > expires_on,
      );
      return succeeded
        ? []
        : [
            {
              kind: 'registration',
              full_name,
              grant_entered_at,
              registration: { ...registration, expires_on },
            },
          ];
    }),
  );
  return lines.sort((a, b) => daysBetween(b.registration.expires_on, a.registration.expires_on));
}

/** What would hold up the next clinic day and the viewer can put right, with what affects most people first. */
export function holdupsOf(facts: ReadinessFacts, today: string, now: number): Holdup[] {
  const { viewer } = facts;
  const living = facts.patients.filter(({ patient }) => !patient.deceased);
  const lacksBackup = viewer.role === 'provider' && facts.own_authenticators < 2;
  return [
    ...(viewer.is_admin ? syncHoldups(facts.sync, now) : []),
    ...facts.failed
      .filter((failed) => !failed.patient.deceased && actionsFor(failed, viewer).includes('resubmit'))
      .map((prescription): Holdup => ({ kind: 'prescription', prescription })),
    ...facts.stranded
      .filter(({ patient }) => viewer.role === 'staff' && !patient.deceased)
      .map((visit): Holdup => ({ kind: 'visit', visit })),
    ...(viewer.is_admin ? registrationHoldups(facts.prescribers, today) : []),
    // Only its owner can enrol an authenticator.
    ...(lacksBackup ? [{ kind: 'authenticator' } as const] : []),
    ...living
      .filter(({ patient }) => !hasFullAddress(patient))
      .map(({ patient, starts_at }): Holdup => ({ kind: 'address', patient, starts_at })),
    ...living
      .filter(({ allergies }) => allergyStatusOf(allergies).allergy_state === 'not-recorded')
      .map(({ patient, starts_at }): Holdup => ({ kind: 'allergies', patient, starts_at })),
  ];
}
