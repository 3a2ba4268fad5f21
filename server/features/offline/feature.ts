import * as api from '../../../src/interfaces/contract/offline';
import type { Feature } from '../../http/feature';
import { manualRoute, route } from '../../http/route';
import { chartsAhead } from './chartsAhead';
import { auditCachedViews, auditSealedViews, sealFor } from './views';

export const offlineFeature: Feature = {
  routes: [
    route(api.fetchChartsAhead, async ({ tx, body }) => ({ items: await chartsAhead(tx, body.patient_ids) })),
    route(api.reportCachedViews, ({ tx, body }) =>
      auditCachedViews(
        tx,
        body.views.map((view) => ({ ...view, user_id: tx.user_id })),
      ),
    ),
    manualRoute(api.getViewSeal, ({ platform, actor }) => Promise.resolve(sealFor(platform.keys, actor))),
    manualRoute(api.reportSealedViews, ({ platform, body }) => auditSealedViews(platform, body.views)),
  ],
};
