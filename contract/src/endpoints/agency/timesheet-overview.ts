import * as z from 'zod';
import { day, id } from '../../schemas/fields';
import {
  sortBy,
  sortedPageOf,
  sortedQuerySchema,
} from '../../schemas/sorted-lists';
import { HOLD_REASONS, TIMESHEET_STATUSES } from '../../schemas/timesheet';
import {
  holdCountsSchema,
  namedTimesheetSchema,
  timesheetEvidenceSchema,
} from '../../schemas/timesheet-overview';
import { agencyEndpoint as agency } from '../endpoint';

const whichWork = z
  .object({ from: day, to: day, eventId: id, shiftId: id, talentId: id })
  .partial();

export const timesheetOverviewEndpoints = {
  browseTimesheets: agency('GET', '/agency/timesheets/overview', {
    summary: 'List timesheets with names and planned times',
    permission: 'timesheets',
    query: sortedQuerySchema.extend({
      ...whichWork.shape,
      status: z.enum(TIMESHEET_STATUSES).optional(),
      holdReason: z.enum(HOLD_REASONS).optional(),
      sort: sortBy('date', 'name', 'hours', 'total').default('-date'),
    }),
    response: sortedPageOf(namedTimesheetSchema),
    description:
      '`from` and `to` go by `workDate`. Sorting by `hours` or `total` reads every match, so narrow a long history first.',
  }),
  countHolds: agency('GET', '/agency/timesheets/holds', {
    summary: 'Count held timesheets by reason',
    permission: 'timesheets',
    query: whichWork,
    response: holdCountsSchema,
    description:
      'It stops after 5,000, which is all that one call can approve.',
  }),
  getTimesheetEvidence: agency(
    'GET',
    '/agency/shifts/:shiftId/timesheets/:talentId',
    {
      summary: "Read all that bears on one person's hours on a shift",
      permission: 'times',
      params: z.object({ shiftId: id, talentId: id }),
      response: timesheetEvidenceSchema,
      description:
        'It also answers for someone who has no timesheet yet. A supervisor gets no queries.',
    },
  ),
};
