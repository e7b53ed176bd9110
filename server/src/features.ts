import { accountRoutes } from './accounts/routes';
import { agencyRoutes } from './agencies/routes';
import { applicationRoutes } from './applications/routes';
import { attendanceRoutes } from './attendance/routes';
import { calendarRoutes } from './calendar/routes';
import type { Context } from './context';
import { healthRoutes } from './health/routes';
import type { Route } from './http/route';
import { mediaRoutes } from './media/routes';
import { notificationRoutes } from './notifications/routes';
import { privacyRoutes } from './privacy/routes';
import { shiftRoutes } from './shifts/routes';
import { ssoRoutes } from './sso/routes';
import { syncRoutes } from './sync/routes';
import { talentRoutes } from './talent/routes';

export const FEATURES: ((route: Route, context: Context) => void)[] = [
  syncRoutes,
  shiftRoutes,
  applicationRoutes,
  attendanceRoutes,
  notificationRoutes,
  accountRoutes,
  ssoRoutes,
  talentRoutes,
  privacyRoutes,
  calendarRoutes,
  mediaRoutes,
  agencyRoutes,
  healthRoutes,
];
