import type { Feature } from '../../http/feature';

export const pushFeature: Feature = { routes: [] };
