import { mailCode } from './features/accounts/code-mail';
import { accountRoutes } from './features/accounts/routes';
import { adjustmentRoutes } from './features/adjustments/routes';
import { agencyRoutes } from './features/agencies/routes';
import { applicationRoutes } from './features/applications/routes';
import { attendanceRoutes } from './features/attendance/routes';
import { auditRoutes } from './features/audit/routes';
import { availabilityRoutes } from './features/availability/routes';
import { calendarRoutes } from './features/calendar/routes';
import { changeRoutes } from './features/changes/routes';
import { dayRosterRoutes } from './features/day-roster/routes';
import { documentRoutes } from './features/documents/routes';
import { eventRoutes } from './features/events/routes';
import { expenseRoutes } from './features/expenses/routes';
import { formRoutes } from './features/forms/routes';
import { healthRoutes } from './features/health/routes';
import { hoursQueryRoutes } from './features/hours-queries/routes';
import { oldRecordSweep } from './features/housekeeping/old-records';
import { sweep } from './features/housekeeping/sweep';
import { importRoutes } from './features/imports/routes';
import { uploadSweep } from './features/media/removal';
import { mediaRoutes } from './features/media/routes';
import { membershipRoutes } from './features/membership/routes';
import { messageRoutes } from './features/messages/routes';
import { mailNotice } from './features/notifications/notice-mail';
import { notificationRoutes } from './features/notifications/routes';
import { offerRoutes } from './features/offers/routes';
import { payRulesRoutes } from './features/pay-rules/routes';
import { paymentRoutes } from './features/payments/routes';
import { payrollFileRoutes } from './features/payroll-files/routes';
import { payrollOverviewRoutes } from './features/payroll-overview/routes';
import { finishErasure } from './features/privacy/erase';
import { erasedNameSweep } from './features/privacy/pay-records';
import { privacyRoutes } from './features/privacy/routes';
import { announceShifts } from './features/publishing/announce';
import { publishingRoutes } from './features/publishing/routes';
import { qualificationRoutes } from './features/qualifications/routes';
import { restoreRoutes } from './features/restores/routes';
import { reviewRoutes } from './features/reviews/routes';
import { scheduleRoutes } from './features/schedule/routes';
import { schedulingRoutes } from './features/scheduling/routes';
import { shiftRoutes } from './features/shifts/routes';
import { ssoRoutes } from './features/sso/routes';
import { staffRoutes } from './features/staff/routes';
import { syncRoutes } from './features/sync/routes';
import { timeOffRoutes } from './features/time-off/routes';
import { timesheetDecisionRoutes } from './features/timesheet-decisions/routes';
import { peopleOverviewRoutes } from './features/people-overview/routes';
import { searchRoutes } from './features/search/routes';
import { timesheetOverviewRoutes } from './features/timesheet-overview/routes';
import { timesheetSweep } from './features/timesheets/catch-up';
import { timesheetRoutes } from './features/timesheets/routes';
import { toDoRoutes } from './features/to-do/routes';
import { venueRoutes } from './features/venues/routes';
import type { Context } from './platform/context';
import { positionNote } from './platform/history/position-file';
import type { Route } from './platform/http/route';
import type { Task } from './platform/jobs/queue';

/** Express tries routes in order, so the busiest come first. */
export const ROUTES: ((route: Route, context: Context) => void)[] = [
  syncRoutes,
  shiftRoutes,
  applicationRoutes,
  attendanceRoutes,
  notificationRoutes,
  changeRoutes,
  dayRosterRoutes,
  toDoRoutes,
  accountRoutes,
  ssoRoutes,
  publishingRoutes,
  schedulingRoutes,
  membershipRoutes,
  privacyRoutes,
  peopleOverviewRoutes,
  searchRoutes,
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
  payrollFileRoutes,
  payrollOverviewRoutes,
  venueRoutes,
  eventRoutes,
  messageRoutes,
  scheduleRoutes,
  qualificationRoutes,
  offerRoutes,
  payRulesRoutes,
  timesheetRoutes,
  timesheetDecisionRoutes,
  timesheetOverviewRoutes,
  adjustmentRoutes,
  importRoutes,
  restoreRoutes,
  agencyRoutes,
  staffRoutes,
  auditRoutes,
  healthRoutes,
];

export const TASKS: Task<never>[] = [
  mailCode,
  mailNotice,
  announceShifts,
  finishErasure,
  erasedNameSweep,
  sweep,
  uploadSweep,
  timesheetSweep,
  oldRecordSweep,
  positionNote,
];
