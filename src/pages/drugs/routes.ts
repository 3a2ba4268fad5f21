import type { ScreenRoute } from '../../models/common/screens';

export const drugsRoutes: ScreenRoute[] = [];
