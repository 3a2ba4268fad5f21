import type { Feature } from '../../http/feature';

export const importsFeature: Feature = { routes: [] };
