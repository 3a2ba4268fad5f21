import type { Feature } from '../../http/feature';

export const patientsFeature: Feature = { routes: [] };
