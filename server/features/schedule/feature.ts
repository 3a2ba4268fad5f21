import * as api from '../../../src/interfaces/contract/schedule';
import { found } from '../../../src/models/common/errors';
import { FREE_TIME_DAYS, freeTimes, overlaps, weeklyStarts } from '../../../src/models/schedule/timing';
import { practiceTimeZone } from '../../db/practiceClock';
import type { Feature } from '../../http/feature';
import { route } from '../../http/route';
import { bookingsOf, visitById, visitsNear, visitsOfPatient, visitsOn } from './queries';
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

    route(api.listOverlaps, async ({ tx, query }) => {
      const { duration_min, except } = query;
      const starts = weeklyStarts(query.starts_at, query.weeks, await practiceTimeZone(tx));
      const near = await visitsNear(tx, starts, query);
      return {
        items: near.filter(
          (visit) =>
            visit.id !== except && starts.some((starts_at) => overlaps({ starts_at, duration_min }, visit)),
        ),
      };
    }),

    route(api.listFreeTimes, async ({ tx, query }) => {
      const [booked, timeZone] = await tx.finish(
        Promise.all([bookingsOf(tx, query.provider_id, query.from, FREE_TIME_DAYS), practiceTimeZone(tx)]),
      );
      return { items: freeTimes({ ...query, booked, timeZone, now: Date.now() }) };
    }),
  ],
};
