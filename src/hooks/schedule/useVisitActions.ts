import { changeAppointment, createAppointment, listAppointments } from '../../interfaces/contract/schedule';
import { AppError } from '../../models/common/errors';
import { setEntry } from '../../models/common/store';
import { fullName } from '../../models/patients/names';
import type { Appointment, ListedAppointment } from '../../models/schedule/appointment';
import type { AppointmentChange, NewAppointment } from '../../models/schedule/appointmentInput';
import { explain, toast, toastError } from '../core/toast';
import { useApiMutation } from '../core/useApiMutation';
import { patch } from '../realtime/refetch';
import { unconfirmed } from './unconfirmed';

export interface VisitActions {
  book: (body: NewAppointment) => Promise<Appointment>;
  /** Changes a visit and says so, with Undo. `done` finishes the patient's name: "checked in". */
  change: (visit: ListedAppointment, body: AppointmentChange, done: string) => Promise<void>;
  /** The same from a list: it shows at once, and a failure takes it back and names the patient. */
  changeAtOnce: (visit: ListedAppointment, body: AppointmentChange, done: string) => void;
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
    const before = Object.fromEntries(fields.map((field) => [field, visit[field]]));
    toast(`${fullName(visit.patient)}: ${done}`, {
      undo: () => void send(visit.id, before).catch((error: unknown) => failed(visit, error)),
    });
  }

  return {
    book: (body) => create.mutateAsync({ body }),
    change,
    changeAtOnce: (visit, body, done) =>
      void change(visit, body, done).catch((error: unknown) => failed(visit, error)),
  };
}
