import { isEqual, pick } from 'es-toolkit';
import { useRef } from 'react';
import { call } from '../../interfaces/api/client';
import {
  changeAppointment,
  createAppointment,
  getAppointment,
  listAppointments,
} from '../../interfaces/contract/schedule';
import { dateIn } from '../../models/common/calendar';
import { AppError, conflict } from '../../models/common/errors';
import { formatCount } from '../../models/common/formats';
import { setEntry } from '../../models/common/store';
import { fullName } from '../../models/patients/names';
import type { Appointment, ListedAppointment } from '../../models/schedule/appointment';
import type { AppointmentChange, NewAppointment } from '../../models/schedule/appointmentInput';
import { repeatsOf, weeklyStarts } from '../../models/schedule/timing';
import { explain, toast, toastError } from '../core/toast';
import { useApiMutation } from '../core/useApiMutation';
import { useClock } from '../core/useClock';
import { confirmSupplyGaps } from '../insights/confirmSupplyGaps';
import { patch } from '../realtime/refetch';
import { unconfirmed } from './unconfirmed';

export interface VisitActions {
  /** Books a visit or a series, and says `done`. Undo cancels all of it. */
  book: (body: NewAppointment, done: string) => Promise<void>;
  /** Changes a visit and says so, with Undo. `done` finishes the patient's name: "checked in". */
  change: (visit: ListedAppointment, body: AppointmentChange, done: string) => Promise<void>;
  /** The same from a list: it shows at once, and a failure takes it back and names the patient. */
  changeAtOnce: (visit: ListedAppointment, body: AppointmentChange, done: string) => void;
  checkIn: (visit: ListedAppointment) => void;
  /** Cancels a visit and its weekly repeats, with Undo. */
  cancelSeries: (first: ListedAppointment, repeats: Appointment[]) => void;
}

function keep(saved: Appointment): void {
  patch<{ items: ListedAppointment[] }>(
    { queryKey: [listAppointments.topic, listAppointments.path] },
    (day) =>
      // Returning nothing leaves another day's age alone, which the offline banner tells.
      day.items.some(({ id }) => id === saved.id)
        ? { items: day.items.map((visit) => (visit.id === saved.id ? { ...visit, ...saved } : visit)) }
        : undefined,
  );
}

function failed({ patient }: ListedAppointment, error: unknown): void {
  const message = `${fullName(patient)}: the change was not confirmed. ${explain(error)}`;
  toastError(error instanceof AppError ? new AppError(error.status, error.code, message) : error);
}

export function useVisitActions(): VisitActions {
  const { timeZone, dayTime } = useClock();
  const tried = useRef<NewAppointment>(undefined);
  const create = useApiMutation(createAppointment, { invalidates: ['insights'] });
  const update = useApiMutation(changeAppointment, { invalidates: ['insights'] });

  async function send(id: string, body: AppointmentChange): Promise<Appointment> {
    const shown = { ...unconfirmed.get()[id], ...body };
    setEntry(unconfirmed, id, shown);
    try {
      const saved = await update.mutateAsync({ params: { id }, body });
      keep(saved);
      return saved;
    } finally {
      if (unconfirmed.get()[id] === shown) setEntry(unconfirmed, id);
    }
  }

  async function change(visit: ListedAppointment, body: AppointmentChange, done: string): Promise<void> {
    const fields = Object.keys(body) as (keyof AppointmentChange)[];
    const { status } = await send(visit.id, body);
    // A move can put a visit back to scheduled, which Undo must take back too.
    if (body.starts_at && status === 'scheduled' && visit.status !== status) fields.push('status', 'room');
    const before = pick(visit, fields);
    toast(`${fullName(visit.patient)}: ${done}`, {
      undo: () => void send(visit.id, before).catch((error: unknown) => failed(visit, error)),
    });
  }

  function changeAtOnce(visit: ListedAppointment, body: AppointmentChange, done: string): void {
    change(visit, body, done).catch((error: unknown) => failed(visit, error));
  }

  async function setStatus(visits: Appointment[], status: Appointment['status']): Promise<void> {
    for (const { id } of visits) await send(id, { status });
  }

  /** A try whose reply was lost may have booked the visit, or a series of another length, as first entered. */
  async function refuseIfBooked(body: NewAppointment): Promise<void> {
    const { id } = body;
    if (!id || id !== tried.current?.id || isEqual(body, tried.current)) return;
    const booked = await call(getAppointment, { params: { id } }).catch((error: unknown) => {
      if (!(error instanceof AppError) || error.status !== 404) throw error;
    });
    if (!booked) return;
    const what = `${fullName(booked.patient)} for ${dayTime(booked.starts_at)}`;
    throw conflict(
      'id_in_use',
      `Your first try booked ${what}. Go back and change that visit on the schedule.`,
    );
  }

  async function book(body: NewAppointment, done: string): Promise<void> {
    await refuseIfBooked(body);
    tried.current = body;
    const first = await create.mutateAsync({ body });
    async function undo(): Promise<void> {
      const { weeks = 1 } = body;
      const { provider_id, patient_id } = first;
      // The chart's own list leaves out past visits, and the later ones of a long list.
      const days = await Promise.all(
        weeklyStarts(first.starts_at, weeks, timeZone)
          .slice(1)
          .map((start) => call(listAppointments, { query: { date: dateIn(start, timeZone), provider_id } })),
      );
      const theirs = days.flatMap(({ items }) => items).filter((visit) => visit.patient_id === patient_id);
      await setStatus([first, ...repeatsOf(first, theirs, { weeks, timeZone })], 'cancelled');
      toast('Booking cancelled');
    }
    toast(done, { undo });
  }

  async function cancelSeries(first: ListedAppointment, repeats: Appointment[]): Promise<void> {
    const cancelled: Appointment[] = [];
    // From the last, so that the warning about running out comes at the visit that the supply depends on.
    for (const visit of [first, ...repeats].toReversed()) {
      if (!(await confirmSupplyGaps(visit.id))) break;
      cancelled.push(await send(visit.id, { status: 'cancelled' }));
    }
    if (cancelled.length === 0) return;
    toast(`${fullName(first.patient)}: ${formatCount(cancelled.length, 'visit')} cancelled`, {
      undo: () => setStatus(cancelled, 'scheduled'),
    });
  }

  return {
    book,
    cancelSeries: (first, repeats) =>
      void cancelSeries(first, repeats).catch((error: unknown) => failed(first, error)),
    change,
    changeAtOnce,
    checkIn: (visit) => changeAtOnce(visit, { status: 'checked_in' }, 'checked in'),
  };
}
