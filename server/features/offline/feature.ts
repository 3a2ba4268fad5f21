import type { Feature } from '../../http/feature';

export const offlineFeature: Feature = { routes: [] };
