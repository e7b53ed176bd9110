import type { ImportReport, NewShift } from '@callmark/contract';
import { and, countDistinct, eq, sql } from 'drizzle-orm';
import { isAnyId } from '../../../platform/db/any-id';
import { batchesOf } from '../../../platform/db/batches';
import type { Database } from '../../../platform/db/database';
import { found } from '../../../platform/refusal';
import { applications, IS_BOOKED } from '../../applications/tables';
import { addEvents, editEvent } from '../../events/events';
import { notifications } from '../../notifications/tables';
import { storeShifts } from '../../publishing/add-shifts';
import { queueAnnouncement } from '../../publishing/announce';
import { shifts } from '../../shifts/tables';
import { lockPeople } from '../../talent/lock';
import { addVenues } from '../../venues/venues';
import { isTrial, type Run, WRITE_BATCH } from '../job';
import { noteGrowth } from '../statistics';
import { type PlannedBooking, saveBookings } from './bookings';
import { type RefusedEdit, reportRefused, saveEdits } from './edits';
import type { PlannedShift } from './plan-shift';

/** Each edit and booking is checked, priced and worded, which costs several times what a new shift does. */
const ROSTER_BATCH = 250;

function distinctNew<Item extends { isNew?: boolean }>(
  items: (Item | undefined)[],
): Item[] {
  return [...new Set(items)].flatMap(item => (item?.isNew ? [item] : []));
}

/** Adds the events and venues that these shifts need, and edits the events that the file changes. */
async function saveEventsAndVenues(
  tx: Database,
  { caller, options }: Run,
  plans: readonly PlannedShift[],
): Promise<Pick<ImportReport, 'newEvents' | 'newVenues'>> {
  const events = distinctNew(plans.map(({ event }) => event));
  const venues = distinctNew(plans.map(({ site }) => site));
  for (const batch of batchesOf(events, WRITE_BATCH)) {
    await addEvents(
      tx,
      caller,
      batch.map(({ id, name, client, reference }) => ({
        id,
        name,
        client,
        reference,
      })),
    );
  }
  for (const batch of batchesOf(venues, WRITE_BATCH)) {
    await addVenues(
      tx,
      caller,
      batch.map(({ id, name, address, lat, lng }) => ({
        id,
        name,
        address,
        lat,
        lng,
      })),
    );
  }

  const edits = new Map<string, PlannedShift['eventChanges']>();
  for (const { event, eventChanges } of options.update ? plans : []) {
    if (event && Object.keys(eventChanges).length > 0) {
      edits.set(event.id, { ...edits.get(event.id), ...eventChanges });
    }
  }
  for (const [id, changes] of edits) {
    await editEvent(tx, caller, id, changes);
  }
  return {
    newEvents: events.map(({ name }) => name),
    newVenues: venues.map(({ name }) => name),
  };
}

/** All at once and in order of id. Batch by batch, it could deadlock with a colleague's change. */
async function lockEveryone(
  tx: Database,
  { caller }: Run,
  edited: readonly PlannedShift[],
  bookings: readonly PlannedBooking[],
): Promise<void> {
  const crews = await tx
    .selectDistinct({ talentId: applications.talentId })
    .from(applications)
    .where(
      and(
        isAnyId(
          applications.shiftId,
          edited.map(({ id }) => id),
        ),
        IS_BOOKED,
      ),
    );
  await lockPeople(
    tx,
    caller.agency.id,
    [...crews, ...bookings].map(({ talentId }) => talentId),
  );
}

async function countTold(tx: Database, { caller }: Run): Promise<number> {
  const rows = await tx
    .select({ told: countDistinct(notifications.talentId) })
    .from(notifications)
    .where(
      and(
        eq(notifications.agencyId, caller.agency.id),
        sql`${notifications.xid} = pg_current_xact_id()`,
      ),
    );
  return found(rows).told;
}

export async function saveShifts(
  tx: Database,
  run: Run,
  plans: readonly PlannedShift[],
  bookings: readonly PlannedBooking[],
): Promise<Pick<ImportReport, 'newEvents' | 'newVenues' | 'told'>> {
  const due = plans.filter(
    ({ outcome }) => outcome === 'added' || outcome === 'updated',
  );
  const edited = due.filter(
    ({ draft, changes }) => draft.stored && Object.keys(changes).length > 0,
  );
  const added = due.filter(
    ({ draft }) => !draft.stored && (draft.crew.length > 0 || !isTrial(run)),
  );
  const total = edited.length + added.length + bookings.length;
  let done = 0;

  async function inBatches<Item>(
    items: readonly Item[],
    size: number,
    save: (batch: Item[]) => Promise<unknown>,
  ): Promise<void> {
    for (const batch of batchesOf(items, size)) {
      await save(batch);
      done += batch.length;
      run.onProgress?.({ stage: 'saving', done, total });
    }
  }

  const made = await saveEventsAndVenues(tx, run, due);
  // New shifts come before the locks on people, which they do not need.
  await inBatches(added, WRITE_BATCH, batch =>
    storeShifts(
      tx,
      run.caller,
      batch.map(({ id, changes }) => ({ id, ...changes }) as NewShift),
    ),
  );
  await noteGrowth(tx, shifts, added.length);
  await queueAnnouncement(
    tx,
    run.caller.agency.id,
    added.map(({ id }) => id),
  );

  await lockEveryone(tx, run, edited, bookings);
  const refused: RefusedEdit[] = [];
  await inBatches(edited, ROSTER_BATCH, async batch =>
    refused.push(...(await saveEdits(tx, run, batch))),
  );
  // A move may have clashed only with a shift that had yet to move.
  const isClash = ({ refusal }: RefusedEdit): boolean =>
    refusal.cause === 'overlaps_booking';
  await reportRefused(tx, run, [
    ...refused.filter(each => !isClash(each)),
    ...(await saveEdits(
      tx,
      run,
      refused.filter(isClash).map(({ plan }) => plan),
    )),
  ]);

  await inBatches(bookings, ROSTER_BATCH, batch =>
    saveBookings(tx, run, batch),
  );
  return { ...made, told: await countTold(tx, run) };
}
