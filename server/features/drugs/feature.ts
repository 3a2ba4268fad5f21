import type { Feature } from '../../http/feature';

export const drugsFeature: Feature = { routes: [] };
