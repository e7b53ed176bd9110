import { isDeepStrictEqual } from 'node:util';
import {
  type agencyEndpoints,
  type BodyOf,
  checkInOpensAt,
  hoursBetween,
  type HoursQuery,
  lastDecisionOn,
  type NotificationDetails,
  spanWithBreak,
  type Timesheet,
  wasBeforeMove,
  withDecision,
} from '@callmark/contract';
import { and, eq } from 'drizzle-orm';
import { type AgencyCaller, rightsOf } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { readRecord } from '../../platform/lists/records';
import {
  found,
  Refusal,
  refuseIf,
  refuseIfChanged,
} from '../../platform/refusal';
import { audit } from '../audit/audit';
import { hoursQueries } from '../hours-queries/tables';
import { notify } from '../notifications/notify';
import { review } from '../reviews/review';
import { isAnyPlacement, type Placement } from '../shifts/placements';
import { shiftList } from '../shifts/records';
import { termsOf } from '../shifts/terms';
import { talentList } from '../talent/records';
import { readTimesheets } from '../timesheets/records';
import { lockWork } from '../timesheets/refresh';
import { saveWork } from '../timesheets/save';
import { timesheets } from '../timesheets/tables';
import type { Work } from '../timesheets/work';
import { queryReview } from './review-query';
import { saveNewTimes } from './save-decisions';
import { timesheetChange } from './trail';

type Decision = BodyOf<typeof agencyEndpoints.decideTimesheet>;

function applied(work: Work, decision: Decision): Work {
  const { startAt, endAt, breakMin, noShow, minimum, note } = decision;
  const noted = {
    ...work,
    note: note === undefined ? work.note : note || null,
  };
  if (startAt && endAt) {
    const span = spanWithBreak(startAt, endAt, breakMin);
    return withDecision(noted, { by: 'agency', span }, minimum);
  }
  return noShow ? withDecision(noted, { by: 'no_show', span: null }) : noted;
}

/**
 * The agency's own times answer an open query: it is approved if they give its hours, and otherwise
 * rejected. Those for one date of a moved shift leave a query about the other open.
 */
async function answerOpenQuery(
  tx: Database,
  caller: AgencyCaller,
  decided: Work,
  { hours, note }: { hours: string; note: string | null },
): Promise<HoursQuery | undefined> {
  const [open] = await tx
    .select()
    .from(hoursQueries)
    .where(
      and(
        isAnyPlacement(hoursQueries, [decided]),
        eq(hoursQueries.status, 'open'),
      ),
    );
  if (
    !open ||
    wasBeforeMove(decided, spanWithBreak(open.startAt, open.endAt, 0)) !==
      wasBeforeMove(decided, lastDecisionOn(decided)?.span)
  ) {
    return undefined;
  }
  const status = open.hours === hours ? 'approved' : 'rejected';
  const body = { status, reviewerNote: note } as const;
  return review(tx, queryReview, { caller, params: open, body });
}

/** Sets the paid times, marks a no-show, or changes only the note. The same again changes nothing and tells nobody. */
export function decideTimesheet(
  db: Database,
  caller: AgencyCaller,
  decision: Decision,
): Promise<Timesheet> {
  const { agency } = caller;
  const { talentId, shiftId, startAt, endAt, breakMin, noShow } = decision;
  return db.transaction(async tx => {
    const read = (placement: Placement = decision): Promise<Timesheet[]> =>
      readTimesheets(tx, isAnyPlacement(timesheets, [placement]));
    await readRecord(tx, talentList, caller, talentId);
    const shift = termsOf(await readRecord(tx, shiftList, caller, shiftId));
    const before = await lockWork(tx, agency, decision);
    const { work, sheet } = before;
    const stored = await read();
    const wanted = applied(work, decision);
    const onlyNote = !startAt && !noShow;
    const answers = !onlyNote && sheet.holdReason === 'open_query';
    if (!rightsOf(caller).allows('timesheets')) {
      // A supervisor gives times, but can neither read a query nor say what is due.
      refuseIf(answers ? 'query_for_office' : null);
      refuseIf(decision.minimum === undefined ? null : 'forbidden');
    }
    if (isDeepStrictEqual(work, wanted) && !answers) {
      return found(stored);
    }
    stored.forEach(record => refuseIfChanged(record, decision.seen));

    if (onlyNote) {
      const { id } = found(stored);
      await saveWork(tx, agency, [wanted]);
      await audit(tx, caller, [timesheetChange('noted', id, before, before)]);
      return found([...(await read()), ...stored]);
    }
    if (noShow && !work.everBooked && !work.stored) {
      throw new Refusal('never_booked');
    }
    if (noShow && !work.stored && Date.now() < checkInOpensAt(shift, agency)) {
      throw new Refusal('shift_not_begun');
    }

    const hours =
      startAt && endAt ? hoursBetween(startAt, endAt, breakMin) : '0.00';
    const note = decision.note || null;
    const query = answers
      ? await answerOpenQuery(tx, caller, wanted, { hours, note })
      : undefined;
    const queries = work.queries.map(
      each => (each.status === 'open' && query) || each,
    );
    const after = await saveNewTimes(tx, caller, work, { ...wanted, queries });
    const record = found(await read(after.work));
    await audit(tx, caller, [
      timesheetChange('decided', record.id, before, after),
    ]);

    const details: NotificationDetails = noShow
      ? { kind: 'no_show', shift, note }
      : { kind: 'hours_reviewed', verdict: 'approved', shift, note, hours };
    const isNews =
      noShow || hours !== sheet.hours || record.total !== sheet.total;
    if (isNews && query?.status !== 'approved') {
      await notify(tx, agency, [
        { talentId, shiftId, recordId: record.id, details },
      ]);
    }
    return record;
  });
}
