import { randomUUID } from 'node:crypto';
import type { agencyEndpoints, AgencyEvent, BodyOf } from '@callmark/contract';
import { eq, inArray, sql } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import { NOW } from '../../platform/db/columns';
import type { Database } from '../../platform/db/database';
import { insertRows } from '../../platform/db/insert-rows';
import { lockRecord } from '../../platform/lists/records';
import { found, refuseIfChanged } from '../../platform/refusal';
import { audit } from '../audit/audit';
import { shifts } from '../shifts/tables';
import { eventJson, eventList } from './records';
import { events } from './tables';

type NewEvent = BodyOf<typeof agencyEndpoints.createEvent>;

/** The list must not be empty. */
export async function addEvents(
  tx: Database,
  caller: AgencyCaller,
  wanted: readonly NewEvent[],
): Promise<AgencyEvent[]> {
  const insert = insertRows(
    events,
    wanted.map(({ id = randomUUID(), ...event }) => ({
      id,
      ...event,
      agencyId: caller.agency.id,
    })),
  );
  const { rows } = await tx.execute<{ record: AgencyEvent }>(
    sql`${insert} returning ${eventJson} as record`,
  );
  const added = rows.map(({ record }) => record);
  await audit(
    tx,
    caller,
    added.map(({ id, name, client, reference }) => ({
      action: 'event.added',
      recordId: id,
      after: { name, client, reference },
    })),
  );
  return added;
}

export async function addEvent(
  tx: Database,
  caller: AgencyCaller,
  event: NewEvent,
): Promise<AgencyEvent> {
  return found(await addEvents(tx, caller, [event]));
}

/** The name is no part of anyone's terms, so nobody is told. A title that was the old name follows it. */
async function renameShifts(tx: Database, event: AgencyEvent): Promise<void> {
  const inLockOrder = tx
    .select({ id: shifts.id })
    .from(shifts)
    .where(eq(shifts.eventId, event.id))
    .orderBy(shifts.id)
    .for('no key update');
  await tx
    .update(shifts)
    .set({
      eventName: event.name,
      title: sql`coalesce(nullif(${shifts.title}, ${shifts.eventName}), ${event.name})`,
    })
    .where(inArray(shifts.id, inLockOrder));
}

export function editEvent(
  db: Database,
  caller: AgencyCaller,
  id: string,
  { seen, ...after }: BodyOf<typeof agencyEndpoints.editEvent>,
): Promise<AgencyEvent> {
  return db.transaction(async tx => {
    const before = await lockRecord(tx, eventList, caller, id);
    refuseIfChanged(before, seen);
    const { record } = found(
      await tx
        .update(events)
        .set({ ...after, updatedAt: NOW })
        .where(eq(events.id, id))
        .returning({ record: eventJson }),
    );
    if (record.name !== before.name) {
      await renameShifts(tx, record);
    }
    await audit(tx, caller, [
      { action: 'event.edited', recordId: id, before, after },
    ]);
    return record;
  });
}
