import * as z from 'zod';
import { byId, id, instant, listOf, plainDate } from '../../models/common/fields';
import {
  appointment,
  bookingAdvice,
  listedAppointment,
  patientVisits,
  visitToEdit,
} from '../../models/schedule/appointment';
import { appointmentChange, duration, newAppointment, weeks } from '../../models/schedule/appointmentInput';
import { endpoint } from './endpoint';

const schedule = { topic: 'schedule', access: 'member' } as const;
const numeric = z.coerce.number<number>();

export const listAppointments = endpoint({
  ...schedule,
  method: 'GET',
  path: '/appointments',
  summary: "One day's visits in the practice's time zone, by time; today and every provider by default",
  query: z.object({ date: plainDate.optional(), provider_id: z.union([id, z.literal('')]).optional() }),
  reply: listOf(listedAppointment),
});

export const getAppointment = endpoint({
  ...schedule,
  method: 'GET',
  path: '/appointments/:id',
  summary: 'One visit',
  params: byId,
  reply: listedAppointment,
});

export const getVisitToEdit = endpoint({
  ...schedule,
  method: 'GET',
  path: '/appointments/:id/form',
  // Of this reply, an open form follows only the allergies.
  topic: 'patients',
  summary: "One visit with its patient's allergies, its overlaps and the next free times; audited",
  params: byId,
  reply: visitToEdit,
});

export const createAppointment = endpoint({
  ...schedule,
  method: 'POST',
  path: '/appointments',
  summary: 'Book a visit, or a weekly series, and return the first. An overlap never blocks it',
  body: newAppointment,
  reply: appointment,
  status: 201,
  errors: { 409: 'The id belongs to a different visit' },
});

export const changeAppointment = endpoint({
  ...schedule,
  method: 'PATCH',
  path: '/appointments/:id',
  summary: 'Check in, set the room, complete, cancel or move a visit',
  params: byId,
  body: appointmentChange,
  reply: appointment,
});

export const listOverlaps = endpoint({
  ...schedule,
  method: 'GET',
  path: '/schedule/overlaps',
  summary: "The provider's and the patient's visits that a booking would overlap",
  query: z.object({
    provider_id: id,
    patient_id: id.optional(),
    starts_at: instant,
    duration_min: numeric.pipe(duration),
    weeks: numeric.pipe(weeks).default(1),
    /** The visit being moved, or the first of these weeks if they may be saved already. */
    except: id.optional(),
  }),
  reply: listOf(listedAppointment),
});

export const listFreeTimes = endpoint({
  ...schedule,
  method: 'GET',
  path: '/schedule/free-times',
  summary: "A provider's next free starts in office hours",
  query: z.object({ provider_id: id, from: plainDate, duration_min: numeric.pipe(duration) }),
  reply: listOf(instant),
});

export const getPatientVisits = endpoint({
  ...schedule,
  method: 'GET',
  path: '/patients/:id/appointments',
  summary: "A patient's last visit and those to come",
  params: byId,
  reply: patientVisits,
});

export const getBookingAdvice = endpoint({
  ...schedule,
  method: 'GET',
  path: '/patients/:id/booking',
  summary: "A patient's visits, with the next free times of the given or usual provider",
  params: byId,
  query: listFreeTimes.query.partial({ provider_id: true }),
  reply: bookingAdvice,
});
