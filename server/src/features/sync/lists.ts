import type { ListName, SyncedRecords } from '@callmark/contract';
import type { ListSpec } from '../../platform/lists/spec';
import { adjustmentList } from '../adjustments/records';
import { applicationList } from '../applications/records';
import { attendanceList } from '../attendance/records';
import { slotList } from '../availability/records';
import { documentList } from '../documents/records';
import { expenseList } from '../expenses/records';
import { formList, formResponseList } from '../forms/records';
import { hoursQueryList } from '../hours-queries/records';
import { notificationList } from '../notifications/records';
import { offerList } from '../offers/records';
import { payRulesList } from '../pay-rules/records';
import { paymentList } from '../payments/records';
import {
  qualificationCheckList,
  qualificationList,
} from '../qualifications/records';
import { talentShiftList } from '../shifts/records';
import { timeOffList } from '../time-off/records';
import { timesheetList } from '../timesheets/records';

export const SYNCED_LISTS: { [N in ListName]: ListSpec<SyncedRecords[N]> } = {
  shifts: talentShiftList,
  applications: applicationList,
  attendance: attendanceList,
  forms: formList,
  formResponses: formResponseList,
  expenses: expenseList,
  payments: paymentList,
  availability: slotList,
  timeOff: timeOffList,
  documents: documentList,
  notifications: notificationList,
  hoursQueries: hoursQueryList,
  offers: offerList,
  qualifications: qualificationList,
  qualificationChecks: qualificationCheckList,
  payRules: payRulesList,
  timesheets: timesheetList,
  adjustments: adjustmentList,
};
