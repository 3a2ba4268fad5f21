import type { Feature } from '../../http/feature';

export const scheduleFeature: Feature = { routes: [] };
