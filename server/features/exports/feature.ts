import type { Feature } from '../../http/feature';

export const exportsFeature: Feature = { routes: [] };
