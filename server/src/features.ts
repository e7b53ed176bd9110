import { accountRoutes } from './accounts/routes';
import { agencyRoutes } from './agencies/routes';
import type { Context } from './context';
import { healthRoutes } from './health/routes';
import type { Route } from './http/route';
import { mediaRoutes } from './media/routes';
import { syncRoutes } from './sync/routes';
import { talentRoutes } from './talent/routes';

export const FEATURES: ((route: Route, context: Context) => void)[] = [
  syncRoutes,
  accountRoutes,
  talentRoutes,
  mediaRoutes,
  agencyRoutes,
  healthRoutes,
];
