import * as api from '../../../src/interfaces/contract/records';
import { LOG_PAGE_SIZE, type LogFilter } from '../../../src/models/records/prescriptionLog';
import type { UserTx } from '../../db/database';
import type { Feature } from '../../http/feature';
import { route } from '../../http/route';
import { saveAs } from '../../http/saveAs';
import { forEachPractice } from '../../jobs/eachPractice';
import { scheduled } from '../../jobs/worker';
import { audit } from '../audit/record';
import { archiveMonthlyLogs, openArchivedLog, readArchivedLogs } from './archive';
import { logCsv, permittedProvider, readLog } from './log';

async function beginReading(
  tx: UserTx,
  action: string,
  { provider_id, from, to }: LogFilter,
): Promise<string> {
  const entity_id = await permittedProvider(tx, provider_id);
  await audit(tx, { entity: 'prescription_log', entity_id, action, detail: { from, to } });
  return entity_id;
}

export const recordsFeature: Feature = {
  routes: [
    route(api.getPrescriptionLog, async ({ tx, query: { offset, ...filter } }) => {
      const provider_id = await beginReading(tx, 'view', filter);
      const { items, total } = await readLog(tx, provider_id, filter, { offset, limit: LOG_PAGE_SIZE });
      return { items, total, next: offset + items.length < total ? offset + items.length : null };
    }),

    route(api.exportPrescriptionLog, async ({ tx, query, reply }) => {
      const { items } = await readLog(tx, await beginReading(tx, 'export', query), query);
      saveAs(reply, `prescription-log-${query.from}-to-${query.to}.csv`);
      return logCsv(items);
    }),

    route(api.listArchivedLogs, async ({ tx, query }) => ({
      items: await readArchivedLogs(tx, await permittedProvider(tx, query.provider_id)),
    })),

    route(api.downloadArchivedLog, async ({ platform, tx, params, reply }) => {
      const { month, content } = await openArchivedLog(platform, tx, params.id);
      saveAs(reply, `prescription-log-${month.slice(0, 7)}.csv`);
      return content;
    }),
  ],

  workers: [
    // Every six hours: a month's log is ready on the first day of the next, in any time zone.
    scheduled('monthly-logs', '20 */6 * * *', (platform) =>
      forEachPractice(platform, (practice_id) => archiveMonthlyLogs(platform, practice_id, Date.now())),
    ),
  ],
};
