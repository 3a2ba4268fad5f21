import { fetchChartsAhead, reportCachedViews } from '../../../src/interfaces/contract/offline';
import type { Feature } from '../../http/feature';
import { route } from '../../http/route';
import { auditCachedViews, chartsAhead } from './service';

export const offlineFeature: Feature = {
  routes: [
    route(fetchChartsAhead, async ({ tx, body }) => ({ items: await chartsAhead(tx, body.patient_ids) })),
    route(reportCachedViews, ({ tx, body }) => auditCachedViews(tx, body.views)),
  ],
};
