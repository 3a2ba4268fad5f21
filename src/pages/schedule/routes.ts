import type { ScreenRoute } from '../../models/common/screens';

export const scheduleRoutes: ScreenRoute[] = [];
