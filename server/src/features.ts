import { accountRoutes } from './accounts/routes';
import { agencyRoutes } from './agencies/routes';
import { applicationRoutes } from './applications/routes';
import { attendanceRoutes } from './attendance/routes';
import { availabilityRoutes } from './availability/routes';
import { calendarRoutes } from './calendar/routes';
import type { Context } from './context';
import { documentRoutes } from './documents/routes';
import { expenseRoutes } from './expenses/routes';
import { formRoutes } from './forms/routes';
import { healthRoutes } from './health/routes';
import { hoursQueryRoutes } from './hours-queries/routes';
import type { Route } from './http/route';
import { mediaRoutes } from './media/routes';
import { notificationRoutes } from './notifications/routes';
import { paymentRoutes } from './payments/routes';
import { privacyRoutes } from './privacy/routes';
import { reviewRoutes } from './reviews/routes';
import { shiftRoutes } from './shifts/routes';
import { ssoRoutes } from './sso/routes';
import { syncRoutes } from './sync/routes';
import { talentRoutes } from './talent/routes';
import { timeOffRoutes } from './time-off/routes';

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
  formRoutes,
  expenseRoutes,
  documentRoutes,
  availabilityRoutes,
  timeOffRoutes,
  hoursQueryRoutes,
  reviewRoutes,
  paymentRoutes,
  agencyRoutes,
  healthRoutes,
];
