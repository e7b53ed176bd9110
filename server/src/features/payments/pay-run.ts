import type { agencyEndpoints, BodyOf, Day, PayRun } from '@callmark/contract';
import type { AgencyCaller, AgencyRules } from '../../platform/caller';
import { isAnyId } from '../../platform/db/any-id';
import { batchesOf } from '../../platform/db/batches';
import { CURRENT_TRANSACTION } from '../../platform/db/columns';
import type { Database } from '../../platform/db/database';
import {
  beginLongAnswer,
  type GzippedJson,
} from '../../platform/http/gzipped-json';
import { JsonText } from '../../platform/http/json-text';
import { refuseIf } from '../../platform/refusal';
import { mapInSlices } from '../../platform/slices';
import { lockPeople } from '../talent/lock';
import { catchUpTimesheets } from '../timesheets/catch-up';
import { isDue, refreshTimesheets } from '../timesheets/refresh';
import { timesheetQueue, timesheets } from '../timesheets/tables';
import {
  type Draft,
  lockPayroll,
  paymentOf,
  preparePayments,
  storePayments,
} from './add-payments';
import { linesFor } from './lines';
import {
  isOutstandingBy,
  type Outstanding,
  readOutstanding,
} from './outstanding';
import { digestOf, planRun, type SkipCode } from './plan';

type Request = BodyOf<typeof agencyEndpoints.runPay>;

type Due = [talentId: string, items: Outstanding[]];

interface Run extends Pick<PayRun, 'skipped'> {
  /** Of those that were stored. */
  paymentIds: string[];
  answer: GzippedJson<PayRun>;
}

/** Few enough that writing out their payments does not hold up other requests. */
const PEOPLE_A_BATCH = 500;

const SKIP_SENTENCES: Record<SkipCode, string> = {
  missing_check_in: 'There is no check-in. Set the times, or mark a no-show.',
  missing_check_out: 'There is no check-out. Wait for it, or set the times.',
  flagged: 'The check-in is flagged. Approve the timesheet, or set its times.',
  open_query: 'A query about these hours is open. Approve or reject it.',
  overrun:
    'The time is over half an hour longer than was planned or decided. Approve the timesheet, or set its times.',
  overlap: 'The time overlaps that of another shift. Set the times of either.',
  conflict:
    'A check-in or check-out disagrees with what was on record. Set the times, or mark a no-show.',
  left_early:
    'The work ended early, below the minimum. Approve the timesheet, and say whether the minimum is due.',
  part_paid:
    'Lines written by hand pay only part of this shift. Approve the timesheet to pay the rest.',
  other_currency:
    'The expense is in another currency. Record a payment for it in that currency.',
  earlier_period:
    'This is still unpaid from before the period. Include earlier work, or run pay for a period that includes its date.',
};

/** Locks everyone whose timesheets a run might pay. Their check-ins carry on, and are priced afterwards. */
async function lockWorkers(
  tx: Database,
  agency: AgencyRules,
  lastDay: Day,
): Promise<Set<string>> {
  await lockPayroll(tx, agency);
  const workers = await tx
    .selectDistinct({ id: timesheets.talentId })
    .from(timesheets)
    .where(isOutstandingBy(agency, lastDay));
  const locked = new Set(
    await lockPeople(
      tx,
      agency.id,
      workers.map(({ id }) => id),
    ),
  );
  // Rules may have changed, or clockings come, while this waited.
  const queued = await tx
    .select()
    .from(timesheetQueue)
    .where(isDue({ agencyId: agency.id }));
  await refreshTimesheets(
    tx,
    agency,
    queued.filter(({ talentId }) => locked.has(talentId)),
  );
  return locked;
}

/** A run of several batches goes in order of id, so that each writes to few pages of an index by person. */
function inBatches(people: Due[]): Iterable<Due[]> {
  if (people.length > PEOPLE_A_BATCH) {
    people.sort(([a], [b]) => (a < b ? -1 : 1));
  }
  return batchesOf(people, PEOPLE_A_BATCH);
}

/** Paying changes no price, so these need no fresh one. */
async function settleTimesheets(
  tx: Database,
  paid: readonly Outstanding[],
): Promise<void> {
  const ids = paid.flatMap(({ timesheetId }) => timesheetId ?? []);
  await tx
    .update(timesheets)
    .set({
      status: 'settled',
      owed: '0.00',
      owedLines: [],
      onPayment: true,
      // The trigger sets it too. Unless the statement does, PostgreSQL searches its indexes for old versions to delete, in vain.
      xid: CURRENT_TRANSACTION,
    })
    .where(isAnyId(timesheets.id, ids));
}

/**
 * Makes one pending payment for each person who is owed something, or who owes.
 * Whatever is left unpaid up to the period's end is named, by this run and every later one.
 */
export async function makeRun(
  tx: Database,
  caller: AgencyCaller,
  request: Request,
  isWanted: (item: Outstanding) => boolean = () => true,
): Promise<Run> {
  const { agency } = caller;
  const { periodStart, periodEnd, payDate, dryRun, digest } = request;
  const locked = dryRun ? null : await lockWorkers(tx, agency, periodEnd);
  // Work that became payable after the locks were taken belongs to the next run.
  const inTime = (await readOutstanding(tx, agency, periodEnd)).filter(
    ({ hold, timesheetId, talentId }) =>
      hold || !timesheetId || !locked || locked.has(talentId),
  );
  const plan = planRun(inTime.filter(isWanted), request);
  refuseIf(digest && digest !== digestOf(plan) ? 'changed' : null);
  const skipped = plan.skipped.map(({ item, code }) => {
    const { talentId, shiftId, timesheetId, expenseId, date, amount } = item;
    const reason = SKIP_SENTENCES[code];
    return {
      talentId,
      shiftId,
      timesheetId,
      expenseId,
      date,
      amount,
      code,
      reason,
    };
  });

  const draftOf = ([talentId, items]: Due): Draft => ({
    talentId,
    periodStart,
    periodEnd,
    payDate,
    currency: agency.currency,
    lines: items.flatMap(linesFor),
    adjustmentIds: items.flatMap(({ adjustmentIds }) => adjustmentIds),
  });
  const answer = beginLongAnswer<PayRun>();
  const paymentIds: string[] = [];
  for (const batch of inBatches([...plan.due])) {
    if (dryRun) {
      answer.add(
        await mapInSlices(batch, due => JsonText.of(paymentOf(draftOf(due)))),
      );
      continue;
    }
    const [, prepared] = await Promise.all([
      settleTimesheets(
        tx,
        batch.flatMap(([, items]) => items),
      ),
      preparePayments(agency, batch, draftOf).then(made => {
        answer.add(made.items);
        return made;
      }),
    ]);
    await storePayments(tx, caller, prepared);
    paymentIds.push(...prepared.ids);
  }
  return { paymentIds, answer: await answer.end({ skipped }), skipped };
}

export async function runPay(
  db: Database,
  caller: AgencyCaller,
  request: Request,
): Promise<Run['answer']> {
  await catchUpTimesheets(db, { agencyId: caller.agency.id });
  return (await db.transaction(tx => makeRun(tx, caller, request))).answer;
}
