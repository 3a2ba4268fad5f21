import type { Feature } from '../../http/feature';

export const chartFeature: Feature = { routes: [] };
