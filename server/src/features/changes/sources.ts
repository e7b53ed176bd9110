import {
  agencyEndpoints as api,
  type ChangeKind,
  type Endpoint,
} from '@callmark/contract';
import type { ListedTable } from '../../platform/lists/spec';
import { adjustments } from '../adjustments/tables';
import { applications } from '../applications/tables';
import { attendance, refusedAttendance } from '../attendance/tables';
import { auditEntries } from '../audit/tables';
import { availability } from '../availability/tables';
import { documents } from '../documents/tables';
import { events } from '../events/tables';
import { expenses } from '../expenses/tables';
import { formResponses, forms } from '../forms/tables';
import { hoursQueries } from '../hours-queries/tables';
import { messages } from '../messages/tables';
import { offers } from '../offers/tables';
import { payRules } from '../pay-rules/tables';
import { payments } from '../payments/tables';
import { qualificationChecks, qualifications } from '../qualifications/tables';
import { shifts } from '../shifts/tables';
import { staff } from '../staff/tables';
import { talent } from '../talent/tables';
import { timeOff } from '../time-off/tables';
import { timesheets } from '../timesheets/tables';
import { venues } from '../venues/tables';

/** Each kind's table, and the list whose permission a caller needs in order to hear of it. */
export const SOURCES: Record<
  Exclude<ChangeKind, 'account'>,
  [table: ListedTable, list: Endpoint]
> = {
  staff: [staff, api.listStaff],
  audit: [auditEntries, api.listAudit],
  talent: [talent, api.listTalent],
  availability: [availability, api.listAvailability],
  timeOff: [timeOff, api.listTimeOff],
  documents: [documents, api.listDocuments],
  qualifications: [qualifications, api.listQualifications],
  qualificationChecks: [qualificationChecks, api.listQualificationChecks],
  venues: [venues, api.listVenues],
  events: [events, api.listEvents],
  shifts: [shifts, api.listShifts],
  applications: [applications, api.listApplications],
  offers: [offers, api.listOffers],
  messages: [messages, api.listMessages],
  forms: [forms, api.listForms],
  formResponses: [formResponses, api.listFormResponses],
  attendance: [attendance, api.listAttendance],
  refusedAttendance: [refusedAttendance, api.listRefusedAttendance],
  timesheets: [timesheets, api.listTimesheets],
  hoursQueries: [hoursQueries, api.listHoursQueries],
  expenses: [expenses, api.listExpenses],
  payRules: [payRules, api.listPayRules],
  adjustments: [adjustments, api.listAdjustments],
  payments: [payments, api.listPayments],
};
