import type { ListName } from '../schemas/sync';
import { reviewEndpoints } from './agency-review';
import { staffingEndpoints } from './agency-staffing';
import type { Endpoint } from './endpoint';
import { publicEndpoints } from './public';
import { talentEndpoints } from './talent';

/** What the app calls. */
export const endpoints = { ...publicEndpoints, ...talentEndpoints };

/** What an agency's console calls. */
export const agencyEndpoints = { ...staffingEndpoints, ...reviewEndpoints };

export const ALL_ENDPOINTS: readonly Endpoint[] = [
  ...Object.values(endpoints),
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
} satisfies Record<ListName, Endpoint>;
