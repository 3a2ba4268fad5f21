import type { Feature } from '../../http/feature';

export const syncFeature: Feature = { routes: [] };
