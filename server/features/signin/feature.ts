import type { Feature } from '../../http/feature';

export const signinFeature: Feature = { routes: [] };
