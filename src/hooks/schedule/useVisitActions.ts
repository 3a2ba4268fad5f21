import { changeAppointment, createAppointment } from '../../interfaces/contract/schedule';
import { conflict } from '../../models/common/errors';
import { fullName } from '../../models/patients/names';
import type { Appointment, ListedAppointment } from '../../models/schedule/appointment';
import type { AppointmentChange, NewAppointment } from '../../models/schedule/appointmentInput';
import { toast } from '../core/toast';
import { useApiMutation } from '../core/useApiMutation';
import { confirmSupplyGaps } from '../insights/confirmSupplyGaps';

export interface VisitActions {
  book: (body: NewAppointment) => Promise<Appointment>;
  /** Changes a visit and says so, with Undo. `done` finishes the patient's name: "checked in". */
  change: (visit: ListedAppointment, body: AppointmentChange, done: string) => Promise<void>;
}

export function useVisitActions(): VisitActions {
  const create = useApiMutation(createAppointment, { invalidates: ['insights'] });
  const update = useApiMutation(changeAppointment, { invalidates: ['insights'] });

  return {
    book: (body) => create.mutateAsync({ body }),

    async change(visit, body, done) {
      const params = { id: visit.id };
      const fields = Object.keys(body) as (keyof AppointmentChange)[];
      const before = Object.fromEntries(fields.map((field) => [field, visit[field]]));
      const isCancel = body.status === 'cancelled';
      if ((isCancel || body.starts_at) && !(await confirmSupplyGaps(visit.id, body.starts_at))) {
        throw conflict('declined', 'The visit was not changed');
      }
      await update.mutateAsync({ params, body });
      toast(`${fullName(visit.patient)}: ${done}`, { undo: () => update.mutate({ params, body: before }) });
    },
  };
}
