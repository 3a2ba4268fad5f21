import type { Feature } from '../../http/feature';

export const recordsFeature: Feature = { routes: [] };
