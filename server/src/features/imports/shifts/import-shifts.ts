import { toIso } from '@callmark/contract';
import { eq } from 'drizzle-orm';
import type { Database } from '../../../platform/db/database';
import { mapInSlices } from '../../../platform/slices';
import { forms } from '../../forms/tables';
import { calendarOf } from '../date-order';
import { loadDirectory } from '../directory';
import type { Importer, Run } from '../job';
import { hasField, readRows, reportMissing } from '../rows';
import { planBookings } from './bookings';
import { type Draft, draftShifts, gatherCrews, RATE } from './drafts';
import { loadEvents } from './events';
import { warnOfMoves } from './lookalikes';
import { matchShifts } from './match-shifts';
import { type Lookups, type PlannedShift, planShift } from './plan-shift';
import { shiftReaders } from './readers';
import { saveShifts } from './save-shifts';
import { END, spanReader, START } from './spans';
import { VENUE, Venues } from './venues';

/** In these currencies, a rate from this amount up is more often for a shift than for an hour. */
const DAY_RATE = { from: 60, currencies: ['GBP', 'EUR', 'USD', 'CAD', 'AUD'] };

function mayBeDayRate(
  { caller }: Run,
  { payRate, payUnit, stored }: Draft,
): boolean {
  return (
    !payUnit &&
    stored?.payUnit !== 'shift' &&
    stored?.payRate !== payRate &&
    Number(payRate) >= DAY_RATE.from &&
    DAY_RATE.currencies.includes(caller.agency.currency)
  );
}

async function formIdsOf(tx: Database, agencyId: string): Promise<Set<string>> {
  const rows = await tx
    .select({ id: forms.id })
    .from(forms)
    .where(eq(forms.agencyId, agencyId));
  return new Set(rows.map(({ id }) => id));
}

function planShifts(
  run: Run,
  drafts: readonly Draft[],
  lookups: Lookups,
): Promise<PlannedShift[]> {
  const now = toIso(Date.now());
  return mapInSlices(drafts, draft => {
    const {
      source,
      stored,
      span,
      values: { status },
    } = draft;
    if (status && stored?.status !== 'cancelled') {
      const code = stored ? 'status_not_applied' : 'left_out_by_status';
      run.findings.leaveOut({ code, values: { status } }, source);
      return undefined;
    }
    if (!stored && span && span.endTime < now) {
      run.findings.warn({ code: 'past_shift' }, source);
    }
    if (mayBeDayRate(run, draft)) {
      run.findings.warn({ code: 'high_hourly_rate' }, source);
    }
    return planShift(run, draft, lookups);
  });
}

export const importShifts: Importer = async run => {
  const agencyId = run.caller.agency.id;
  if (!run.options.update || !hasField(run, 'reference')) {
    [['role'], START, END, RATE, VENUE].forEach(fields =>
      reportMissing(run, fields),
    );
  }
  const rows = await readRows(run, shiftReaders(run, await calendarOf(run)));
  const spanOf = spanReader(run, rows);
  const singles = await draftShifts(run, rows, spanOf);

  return async tx => {
    const venues = await Venues.load(
      tx,
      run,
      await mapInSlices(singles, ({ venue }) => venue),
    );
    const directory =
      hasField(run, 'person') && (await loadDirectory(tx, agencyId));
    const drafts = directory
      ? await gatherCrews(
          run,
          directory,
          singles,
          ({ venue }) => venue && venues.find(venue)?.address,
        )
      : singles;
    const newIds = await matchShifts(
      tx,
      run,
      drafts,
      venues,
      Boolean(directory),
    );
    const plans = await planShifts(run, drafts, {
      venues,
      spanOf,
      newIds,
      eventOf: await loadEvents(tx, run, drafts),
      formIds: await formIdsOf(tx, agencyId),
    });
    const unplacedVenues = venues.reportUnplaced().slice(0, run.listed);
    const bookings = directory
      ? await planBookings(tx, run, directory, plans)
      : [];
    await warnOfMoves(tx, run, plans);
    return {
      ...(await saveShifts(tx, run, plans, bookings)),
      entries: plans,
      booked: bookings.length,
      unplacedVenues,
    };
  };
};
