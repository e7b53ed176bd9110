import * as z from 'zod';
import {
  attendanceReviewSchema,
  attendanceSchema,
  refusedAttendanceSchema,
} from '../../schemas/attendance';
import { day, reviewSchema } from '../../schemas/fields';
import { hoursQuerySchema } from '../../schemas/hours-query';
import { bulkOf, bulkReviewSchema, pageOf } from '../../schemas/lists';
import { rateCorrectionSchema, shiftSchema } from '../../schemas/shift';
import {
  HOLD_REASONS,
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
      holdReason: z.enum(HOLD_REASONS).optional(),
      from: day.optional(),
      to: day.optional(),
    }),
    response: pageOf(timesheetSchema),
    description:
      'One a person and shift, from the first check-in, query, decision, adjustment or cancellation pay, or from the end of a booked shift. `from` and `to` go by `workDate`.',
  }),
  decideTimesheet: agency('POST', '/agency/timesheets', {
    summary: 'Set the paid times, or mark a no-show',
    permission: 'times',
    body: timesheetDecisionSchema,
    response: timesheetSchema,
    description:
      'Clears any hold and tells the person. An open query is approved if the times give its hours, and otherwise rejected. A no-show frees the spot, and times book a walk-in. With neither, only the note changes, which the person can read. The same again changes nothing. Where someone worked a shift both before it was moved and on its new date, deciding either gives the earlier hours a shift and timesheet of their own.',
    refusals: ['overlaps_timesheet', 'changed', 'not_booked', 'wrong_state'],
  }),
  approveTimesheets: agency('POST', '/agency/timesheets/approve', {
    summary: 'Accept timesheets as they stand',
    permission: 'timesheets',
    body: bulkReviewSchema.pick({ ids: true, seen: true }).extend({
      /** Whether someone who left early is still due the minimum. */
      minimum: z.boolean().default(true),
    }),
    response: bulkOf(timesheetSchema),
    description:
      'Clears the holds `flagged`, `overrun`, `left_early` and `part_paid`, and skips the others, which need times or an answer. Before check-out it clears only the flag.',
  }),
  correctRate: agency('POST', '/agency/shifts/:id/correct-rate', {
    summary: 'Correct the rate of a worked shift',
    permission: 'timesheets',
    params: byId,
    body: rateCorrectionSchema,
    response: shiftSchema,
    description:
      'Prices its timesheets again, and tells the crew the reason. The next pay run carries the difference from what was paid. Before the shift is worked, edit it instead.',
    refusals: ['wrong_state'],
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
      'The hours run from the start of the paid span, with no break, and what was clocked stays on record. The person is told if their hours change, and the next pay run settles any difference. Without `seen`, giving a flagged record its clocked hours undoes no approved query.',
    refusals: ['overlaps_timesheet', 'changed'],
  }),
  listRefusedAttendance: agency('GET', '/agency/refused-attendance', {
    summary: 'List check-ins and check-outs that a rule refused',
    permission: 'roster.read',
    query: byTalentAndShift,
    response: pageOf(refusedAttendanceSchema),
    description:
      'Such as a check-in made offline for a shift that had been moved. `code` names the rule, or is `duplicate` for a second check-in or check-out at another time.',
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
      'Approving makes its times the paid ones. The person is told. A different verdict or note replaces the last; the same again changes nothing.',
    refusals: ['overlaps_timesheet', 'changed'],
  }),
};
