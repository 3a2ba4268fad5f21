import type { Feature } from '../../http/feature';
import { scheduled } from '../../jobs/worker';
import { deviceRoutes } from './deviceRoutes';
import { factorRoutes } from './factorRoutes';
import { linkRoutes } from './linkRoutes';
import { resetMailWorker } from './resetMail';
import { sessionRoutes } from './sessionRoutes';
import { setUpLink } from './setUp';
import { tidySignIns } from './tidying';

export const signinFeature: Feature = {
  routes: [...sessionRoutes, ...linkRoutes, ...factorRoutes, ...deviceRoutes],
  workers: [resetMailWorker, scheduled('tidy-sign-ins', '17 * * * *', tidySignIns)],
  async start(platform) {
    const link = await setUpLink(platform);
    if (link) platform.say(`Set up your practice with this one-time link, within 24 hours: ${link}`);
  },
};
