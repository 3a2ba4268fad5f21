import { sql } from 'kysely';
import {
  bridgeSupplyGap,
  getTimeline,
  listComparisons,
  listSupplyGaps,
  openWaitingRequest,
  previewVisitGaps,
  setGapDismissed,
} from '../../../src/interfaces/contract/insights';
import {
  getChecklist,
  getReadiness,
  setChecklistDismissed,
} from '../../../src/interfaces/contract/readiness';
import { found } from '../../../src/models/common/errors';
import { compareWithLast } from '../../../src/models/insights/comparison';
import { timelineOf } from '../../../src/models/insights/timeline';
import type { Comparison, Timeline } from '../../../src/models/insights/views';
import { MAX_QUEUE } from '../../../src/models/prescriptions/views';
import type { UserTx } from '../../db/database';
import { practiceClock } from '../../db/practiceClock';
import type { Feature } from '../../http/feature';
import { route } from '../../http/route';
import { auditView, requirePatient } from '../patients/service';
import { readReview } from '../prescriptions/review';
import { dismissChecklist, readChecklist } from './checklist';
import { bridgeGap, gapsIfChanged, setDismissed } from './gapActions';
import { readGapPage } from './gapList';
import { readReadiness } from './readiness';
import { readSituation, readSituations } from './situations';

async function queuedPatients(tx: UserTx): Promise<string[]> {
  const waiting = await tx.db
    .selectFrom('prescription_request')
    .select('patient_id')
    .where('provider_id', '=', tx.user_id)
    .where('status', '=', sql.lit('pending'))
    .orderBy('created_at')
    .limit(MAX_QUEUE)
    .execute();
  return [...new Set(waiting.map(({ patient_id }) => patient_id))];
}

async function compareQueue(tx: UserTx, patient_id?: string): Promise<Comparison[]> {
  const [clock, patient_ids] = await Promise.all([
    practiceClock(tx),
    patient_id ? requirePatient(tx, patient_id).then(({ id }) => [id]) : queuedPatients(tx),
  ]);
  const situations = await readSituations(tx, patient_ids, clock);
  return [...situations.values()].flatMap(({ courses, last_seen }) =>
    courses
      .filter(({ pending, prescription }) => pending && prescription.provider_id === tx.user_id)
      .map((request) => ({
        prescription_id: request.prescription.id,
        version: request.prescription.version,
        parts: compareWithLast(request, courses, last_seen, clock.today),
      })),
  );
}

async function viewTimeline(tx: UserTx, patient_id: string): Promise<Timeline> {
  const clock = await practiceClock(tx);
  const [{ courses }] = await Promise.all([
    readSituation(tx, patient_id, clock),
    auditView(tx, patient_id, { part: 'timeline' }),
  ]);
  return timelineOf(courses, clock.today);
}

async function patientIfWaiting(tx: UserTx, id: string): Promise<string | null> {
  const request = await tx.db
    .selectFrom('prescription_request')
    .select(['patient_id', 'provider_id', 'status'])
    .where('id', '=', id)
    .executeTakeFirst();
  const { patient_id, provider_id, status } = found(request, 'Prescription');
  return status === 'pending' && provider_id === tx.user_id ? patient_id : null;
}

export const insightsFeature: Feature = {
  routes: [
    route(listComparisons, async ({ tx, query }) => ({ items: await compareQueue(tx, query.patient_id) })),
    route(getTimeline, ({ tx, params }) => viewTimeline(tx, params.id)),
    route(openWaitingRequest, async ({ platform, tx, params }) => {
      const patient_id = await patientIfWaiting(tx, params.id);
      if (!patient_id) return { waiting: null };
      const [review, comparisons, timeline] = await Promise.all([
        readReview(platform, tx, params.id),
        compareQueue(tx, patient_id),
        viewTimeline(tx, patient_id),
      ]);
      return { waiting: { review, comparisons, timeline } };
    }),
    route(listSupplyGaps, ({ tx, query }) => readGapPage(tx, query)),
    route(bridgeSupplyGap, ({ platform, tx, params, body }) => bridgeGap(platform, tx, params.id, body)),
    route(setGapDismissed, ({ tx, params, body }) => setDismissed(tx, params.id, body.dismissed)),
    route(previewVisitGaps, async ({ tx, params, query }) => ({
      items: await gapsIfChanged(tx, params.id, query.starts_at),
    })),
    route(getReadiness, ({ platform, tx }) => readReadiness(platform, tx)),
    route(getChecklist, ({ platform, tx }) => readChecklist(platform, tx)),
    route(setChecklistDismissed, ({ tx, body }) => dismissChecklist(tx, body.dismissed)),
  ],
};
