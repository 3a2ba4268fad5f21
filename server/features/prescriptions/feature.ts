import type { Feature } from '../../http/feature';

export const prescriptionsFeature: Feature = { routes: [] };
