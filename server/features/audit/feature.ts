import { Readable } from 'node:stream';
import { sql } from 'kysely';
import * as api from '../../../src/interfaces/contract/audit';
import { AUDIT_PAGE_SIZE, type AuditFilter } from '../../../src/models/audit/auditEvent';
import { dateIn } from '../../../src/models/common/calendar';
import { found } from '../../../src/models/common/errors';
import type { Tx } from '../../db/database';
import type { Feature } from '../../http/feature';
import { manualRoute, route } from '../../http/route';
import { saveAs } from '../../http/saveAs';
import { forEachPractice } from '../../jobs/eachPractice';
import { scheduled } from '../../jobs/worker';
import { readPractice } from '../accounts/service';
import { writeIncidentReports } from './dailyReport';
import { auditCsv } from './exportCsv';
import { openReport, readReports, reviewReport } from './incidents';
import { audit } from './record';
import { startSealer } from './sealer';
import { conditionsOf, olderThan, readChartReaders, readEntries } from './search';

// The trail names patients, so reading it is an event too.
function auditReading(tx: Tx, action: string, { patient_id, ...detail }: AuditFilter): Promise<void> {
  return audit(tx, { entity: 'audit_trail', entity_id: patient_id ?? null, action, detail });
}

export const auditFeature: Feature = {
  routes: [
    route(api.listAuditEvents, async ({ tx, query: { after, ...filter } }) => {
      const conditions = await conditionsOf(tx, filter, (await readPractice(tx)).timezone);
      const entries = await readEntries(
        tx,
        after ? [...conditions, olderThan(after)] : conditions,
        AUDIT_PAGE_SIZE + 1,
      );
      await auditReading(tx, 'view', filter);
      const items = entries.slice(0, AUDIT_PAGE_SIZE);
      return { items, next: entries.length > items.length ? (items.at(-1)?.id ?? null) : null };
    }),

    route(api.listChartReaders, async ({ tx, query }) => {
      const items = await readChartReaders(tx, query, (await readPractice(tx)).timezone);
      await auditReading(tx, 'view', query);
      return { items };
    }),

    route(api.getAuditEvent, async ({ tx, params }) => {
      const entry = found((await readEntries(tx, [sql`id = ${params.id}`], 1))[0], 'Audit event');
      await auditReading(tx, 'view', { patient_id: entry.patient_id ?? undefined });
      return entry;
    }),

    manualRoute(api.exportAuditEvents, ({ platform, actor, query, reply }) =>
      platform.database.withActor(actor, async (tx) => {
        const { timezone } = await readPractice(tx);
        const conditions = await conditionsOf(tx, query, timezone);
        await auditReading(tx, 'export', query);
        saveAs(reply, `audit-${dateIn(Date.now(), timezone)}.csv`);
        return Readable.from(auditCsv(platform, actor, conditions, timezone));
      }),
    ),

    route(api.listIncidentReports, ({ tx, query }) => readReports(tx, query.before)),
    route(api.getIncidentReport, ({ tx, params }) => openReport(tx, params.id)),
    route(api.reviewIncidentReport, ({ tx, params, body }) => reviewReport(tx, params.id, body.note ?? null)),
  ],

  workers: [
    // Hourly, because each practice's day ends at its own midnight.
    scheduled('incident-reports', '10 * * * *', (platform) =>
      forEachPractice(platform, (practice_id) => writeIncidentReports(platform, practice_id, Date.now())),
    ),
  ],

  start: startSealer,
};
