import * as z from 'zod';
import { adjustmentSchema } from './adjustment';
import { type Agency, agencySchema } from './agency';
import { applicationSchema } from './application';
import { attendanceSchema, refusedAttendanceSchema } from './attendance';
import { availabilitySlotSchema } from './availability';
import { documentSchema } from './document';
import { expenseSchema } from './expense';
import { formResponseSchema, formSchema } from './form';
import { hoursQuerySchema } from './hours-query';
import { type Page, pageOf } from './lists';
import { mediaSchema } from './media';
import { notificationSchema } from './notification';
import { offerSchema } from './offer';
import { payRulesSchema } from './pay-rules';
import { paymentSchema } from './payment';
import { type Profile, profileSchema } from './profile';
import { qualificationCheckSchema, qualificationSchema } from './qualification';
import { shiftSchema } from './shift';
import * as stored from './stored';
import { timeOffSchema } from './time-off';
import { timesheetSchema } from './timesheet';

/** Every list that the phone keeps a copy of. */
export const SYNCED_SCHEMAS = {
  shifts: shiftSchema,
  applications: applicationSchema,
  attendance: attendanceSchema,
  forms: formSchema,
  formResponses: formResponseSchema,
  expenses: expenseSchema,
  payments: paymentSchema,
  availability: availabilitySlotSchema,
  timeOff: timeOffSchema,
  documents: documentSchema,
  notifications: notificationSchema,
  hoursQueries: hoursQuerySchema,
  offers: offerSchema,
  qualifications: qualificationSchema,
  qualificationChecks: qualificationCheckSchema,
  payRules: payRulesSchema,
  timesheets: timesheetSchema,
  adjustments: adjustmentSchema,
};

export type ListName = keyof typeof SYNCED_SCHEMAS;
export type SyncedRecords = {
  [N in ListName]: z.infer<(typeof SYNCED_SCHEMAS)[N]>;
};
export type SyncedPages = { [N in ListName]: Page<SyncedRecords[N]> };

export const LIST_NAMES = Object.keys(SYNCED_SCHEMAS) as ListName[];

function eachList<Shape extends Record<ListName, unknown>>(
  wrap: (item: z.ZodType) => z.ZodType,
): { [N in ListName]: z.ZodType<Shape[N]> } {
  return Object.fromEntries(
    LIST_NAMES.map(name => [name, wrap(SYNCED_SCHEMAS[name])]),
  ) as { [N in ListName]: z.ZodType<Shape[N]> };
}

export interface SyncAnswer extends SyncedPages {
  agency: Agency;
  profile: Profile;
  asOf: string;
}

export const syncSchema: z.ZodType<SyncAnswer> = z.object({
  agency: agencySchema,
  profile: profileSchema,
  asOf: stored.text,
  ...eachList<SyncedPages>(pageOf),
});

export const dataExportSchema = z.object({
  exportedAt: stored.instant,
  agency: agencySchema,
  profile: profileSchema,
  ...eachList<{ [N in ListName]: SyncedRecords[N][] }>(item => z.array(item)),
  refusedAttendance: z.array(refusedAttendanceSchema),
  files: z.array(mediaSchema),
});
