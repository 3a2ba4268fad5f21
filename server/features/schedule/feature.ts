import * as api from '../../../src/interfaces/contract/schedule';
import { found } from '../../../src/models/common/errors';
import type { Feature } from '../../http/feature';
import { route } from '../../http/route';
import { adviseBooking, freeTimesOf, overlapsOf, readVisitToEdit } from './advice';
import { visitById, visitsOfPatient, visitsOn } from './queries';
import { book, change } from './service';

export const scheduleFeature: Feature = {
  routes: [
    route(api.listAppointments, async ({ tx, query }) => ({
      items: await tx.finish(visitsOn(tx, query)),
    })),

    route(api.getAppointment, async ({ tx, params }) => found(await visitById(tx, params.id), 'Appointment')),

    route(api.createAppointment, ({ tx, body }) => book(tx, body)),

    route(api.changeAppointment, ({ tx, params, body }) => change(tx, params.id, body)),

    route(api.getPatientVisits, ({ tx, params }) => tx.finish(visitsOfPatient(tx, params.id))),

    route(api.getBookingAdvice, ({ tx, params, query }) => adviseBooking(tx, params.id, query)),

    route(api.getVisitToEdit, ({ tx, params }) => readVisitToEdit(tx, params.id)),

    route(api.listOverlaps, async ({ tx, query }) => ({ items: await overlapsOf(tx, query) })),

    route(api.listFreeTimes, async ({ tx, query }) => ({ items: await tx.finish(freeTimesOf(tx, query)) })),
  ],
};
