import type { Feature } from '../../http/feature';

export const requestsFeature: Feature = { routes: [] };
