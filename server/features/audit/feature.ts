import type { Feature } from '../../http/feature';

export const auditFeature: Feature = { routes: [] };
