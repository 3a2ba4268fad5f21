import type { Feature } from '../../http/feature';

export const insightsFeature: Feature = { routes: [] };
