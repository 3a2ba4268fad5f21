import type { Feature } from '../../http/feature';

export const messagesFeature: Feature = { routes: [] };
