import * as z from 'zod';
import {
  attendanceReviewSchema,
  attendanceSchema,
  refusedAttendanceSchema,
} from '../../schemas/attendance';
import { day, reviewSchema } from '../../schemas/fields';
import { hoursQuerySchema } from '../../schemas/hours-query';
import { bulkOf, idsSchema, pageOf } from '../../schemas/lists';
import { rateCorrectionSchema, shiftSchema } from '../../schemas/shift';
import {
  timesheetDecisionSchema,
  timesheetSchema,
} from '../../schemas/timesheet';
import { agencyEndpoint as agency, byId } from '../endpoint';
import { byTalentAndShift } from '../filters';

export const timesheetsEndpoints = {
  listTimesheets: agency('GET', '/agency/timesheets', {
    summary: 'List timesheets',
    permission: 'times',
    query: byTalentAndShift.extend({
      status: timesheetSchema.shape.status.optional(),
      from: day.optional(),
      to: day.optional(),
    }),
    response: pageOf(timesheetSchema),
  }),
  decideTimesheet: agency('POST', '/agency/timesheets', {
    summary: 'Set the paid times, or mark a no-show',
    permission: 'times',
    body: timesheetDecisionSchema,
    response: timesheetSchema,
  }),
  approveTimesheets: agency('POST', '/agency/timesheets/approve', {
    summary: 'Accept timesheets as they stand',
    permission: 'timesheets',
    body: idsSchema.extend({
      /** Whether someone who left early is still due the minimum. */
      minimum: z.boolean().default(true),
    }),
    response: bulkOf(timesheetSchema),
  }),
  correctRate: agency('POST', '/agency/shifts/:id/correct-rate', {
    summary: 'Correct the rate of a worked shift',
    permission: 'timesheets',
    params: byId,
    body: rateCorrectionSchema,
    response: shiftSchema,
  }),
  listAttendance: agency('GET', '/agency/attendance', {
    summary: 'List attendance',
    permission: 'roster.read',
    query: byTalentAndShift.extend({ flagged: z.stringbool().optional() }),
    response: pageOf(attendanceSchema),
  }),
  reviewAttendance: agency('POST', '/agency/attendance/:id/review', {
    summary: 'Set the payable hours',
    permission: 'timesheets',
    params: byId,
    body: attendanceReviewSchema,
    response: attendanceSchema,
    description:
      'What was clocked stays on record. The person is told if their payable hours change, and the next pay run settles any difference from what was paid.',
  }),
  listRefusedAttendance: agency('GET', '/agency/refused-attendance', {
    summary: 'List check-ins and check-outs that a rule refused',
    permission: 'roster.read',
    query: byTalentAndShift,
    response: pageOf(refusedAttendanceSchema),
    description:
      'Such as a check-in made offline for a shift that had been moved. `code` names the rule.',
  }),
  listHoursQueries: agency('GET', '/agency/hours-queries', {
    summary: 'List queries about hours',
    permission: 'timesheets',
    query: byTalentAndShift.extend({
      status: hoursQuerySchema.shape.status.optional(),
    }),
    response: pageOf(hoursQuerySchema),
  }),
  reviewHoursQuery: agency('POST', '/agency/hours-queries/:id/review', {
    summary: 'Approve or reject a query about hours',
    permission: 'hours-queries',
    params: byId,
    body: reviewSchema,
    response: hoursQuerySchema,
    description:
      'Approving makes its hours the payable ones. The person is told. A different verdict or note replaces the last; the same again changes nothing.',
  }),
};
