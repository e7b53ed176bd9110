import { HOLD_REASONS, TIMESHEET_STATUSES } from '@callmark/contract';
import * as z from 'zod';
import { api } from '../../api';
import { defineFilters } from '../../lib/filters';

export const timesheetFilters = defineFilters({
  from: z.iso.date(),
  to: z.iso.date(),
  eventId: z.guid(),
  shiftId: z.guid(),
  talentId: z.guid(),
  status: z.enum(TIMESHEET_STATUSES),
  hold: z.enum(HOLD_REASONS),
  sort: api.browseTimesheets.query.shape.sort.unwrap(),
});
