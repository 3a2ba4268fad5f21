import type { Feature } from '../../http/feature';

export const pharmaciesFeature: Feature = { routes: [] };
