import type { ScreenRoute } from '../../models/common/screens';

export const prescriptionsRoutes: ScreenRoute[] = [];
