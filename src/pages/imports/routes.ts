import type { ScreenRoute } from '../../models/common/screens';

export const importsRoutes: ScreenRoute[] = [];
