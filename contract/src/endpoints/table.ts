import type { ListName } from '../schemas/sync';
import { accessEndpoints } from './agency/access';
import { bookingsEndpoints } from './agency/bookings';
import { eventsEndpoints } from './agency/events';
import { importsEndpoints } from './agency/imports';
import { paperworkEndpoints } from './agency/paperwork';
import { payEndpoints } from './agency/pay';
import { payrollFilesEndpoints } from './agency/payroll-files';
import { payrollOverviewEndpoints } from './agency/payroll-overview';
import { peopleEndpoints } from './agency/people';
import { peopleOverviewEndpoints } from './agency/people-overview';
import { privacyEndpoints } from './agency/privacy';
import { qualificationsEndpoints } from './agency/qualifications';
import { scheduleEndpoints } from './agency/schedule';
import { settingsEndpoints } from './agency/settings';
import { shiftsEndpoints } from './agency/shifts';
import { timesheetOverviewEndpoints } from './agency/timesheet-overview';
import { timesheetsEndpoints } from './agency/timesheets';
import { todayEndpoints } from './agency/today';
import type { Endpoint } from './endpoint';
import { publicEndpoints } from './public';
import { staffEndpoints } from './staff';
import { accountEndpoints } from './talent/account';
import { moneyEndpoints } from './talent/money';
import { profileEndpoints } from './talent/profile';
import { workEndpoints } from './talent/work';

/** What the app calls. */
export const endpoints = {
  ...publicEndpoints,
  ...accountEndpoints,
  ...workEndpoints,
  ...moneyEndpoints,
  ...profileEndpoints,
};

/** What an agency's console calls. */
export const agencyEndpoints = {
  ...settingsEndpoints,
  ...accessEndpoints,
  ...peopleEndpoints,
  ...peopleOverviewEndpoints,
  ...privacyEndpoints,
  ...qualificationsEndpoints,
  ...eventsEndpoints,
  ...shiftsEndpoints,
  ...bookingsEndpoints,
  ...todayEndpoints,
  ...scheduleEndpoints,
  ...timesheetsEndpoints,
  ...timesheetOverviewEndpoints,
  ...paperworkEndpoints,
  ...payEndpoints,
  ...payrollFilesEndpoints,
  ...importsEndpoints,
  ...payrollOverviewEndpoints,
};

/** The same, under the headings of the OpenAPI document. */
export const AGENCY_AREAS = {
  Agency: settingsEndpoints,
  Access: accessEndpoints,
  Talent: peopleEndpoints,
  'People and search': peopleOverviewEndpoints,
  Privacy: privacyEndpoints,
  Qualifications: qualificationsEndpoints,
  Events: eventsEndpoints,
  Shifts: shiftsEndpoints,
  Bookings: bookingsEndpoints,
  Today: todayEndpoints,
  Schedule: scheduleEndpoints,
  Timesheets: timesheetsEndpoints,
  'Timesheet overview': timesheetOverviewEndpoints,
  Paperwork: paperworkEndpoints,
  Pay: payEndpoints,
  'Payroll files': payrollFilesEndpoints,
  Imports: importsEndpoints,
  'Payroll overview': payrollOverviewEndpoints,
};

export const ALL_ENDPOINTS: readonly Endpoint[] = [
  ...Object.values(endpoints),
  ...Object.values(staffEndpoints),
  ...Object.values(agencyEndpoints),
];

/** Where the later pages of each list in `/sync` are read. */
export const LIST_ENDPOINTS = {
  shifts: endpoints.listShifts,
  applications: endpoints.listApplications,
  attendance: endpoints.listAttendance,
  forms: endpoints.listForms,
  formResponses: endpoints.listFormResponses,
  expenses: endpoints.listExpenses,
  payments: endpoints.listPayments,
  availability: endpoints.listAvailability,
  timeOff: endpoints.listTimeOff,
  documents: endpoints.listDocuments,
  notifications: endpoints.listNotifications,
  hoursQueries: endpoints.listHoursQueries,
  offers: endpoints.listOffers,
  qualifications: endpoints.listQualifications,
  qualificationChecks: endpoints.listQualificationChecks,
  payRules: endpoints.listPayRules,
  timesheets: endpoints.listTimesheets,
  adjustments: endpoints.listAdjustments,
} satisfies Record<ListName, Endpoint>;
