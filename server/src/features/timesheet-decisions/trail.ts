import type { Change } from '../audit/audit';
import type { Priced } from '../timesheets/save';

/** The trail outlives erasure, so it keeps no note. */
function figuresOf({ sheet, work }: Priced): object {
  const { startAt, endAt, breakMin, hours, total, holdReason, decidedBy } =
    sheet;
  const { minimum } = work.accepted;
  return {
    startAt,
    endAt,
    breakMin,
    hours,
    total,
    holdReason,
    decidedBy,
    minimum,
  };
}

export function timesheetChange(
  verb: 'decided' | 'approved' | 'noted',
  recordId: string,
  before: Priced,
  after: Priced,
): Change {
  return {
    action: `timesheet.${verb}`,
    recordId,
    talentId: after.work.talentId,
    shiftId: after.work.shiftId,
    before: figuresOf(before),
    after: figuresOf(after),
  };
}
