import type { ListName, SyncedRecords } from '@callmark/contract';
import type { ListSpec } from '../../platform/lists/spec';
import { applicationList } from '../applications/records';
import { attendanceList } from '../attendance/records';
import { slotList } from '../availability/records';
import { documentList } from '../documents/records';
import { expenseList } from '../expenses/records';
import { formList, formResponseList } from '../forms/records';
import { hoursQueryList } from '../hours-queries/records';
import { notificationList } from '../notifications/records';
import { paymentList } from '../payments/records';
import { talentShiftList } from '../shifts/records';
import { timeOffList } from '../time-off/records';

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
};
