import type { Feature } from '../../http/feature';

export const transmissionFeature: Feature = { routes: [] };
