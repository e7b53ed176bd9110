import {
  type agencyEndpoints,
  type BodyOf,
  type Point,
  readPosition,
  type Venue,
} from '@callmark/contract';
import { eq } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import { NOW } from '../../platform/db/columns';
import type { Database } from '../../platform/db/database';
import { brokenConstraint } from '../../platform/db/errors';
import { createRecord, lockRecord } from '../../platform/lists/records';
import {
  found,
  Refusal,
  refuseField,
  refuseIfChanged,
} from '../../platform/refusal';
import { audit } from '../audit/audit';
import { moveShifts } from './move-shifts';
import { venueJson, venueList } from './records';
import { venues } from './tables';

/** A pasted link overrules `lat` and `lng`, which may be the ones that the venue was read with. */
function withPosition<Fields extends Partial<Point>>(
  fields: Fields,
  mapLink: string | undefined,
): Fields {
  const reading = mapLink ? readPosition(mapLink) : null;
  refuseField('mapLink', reading?.fault ?? null);
  return { ...fields, ...reading?.value };
}

function refuseTakenName(error: unknown): never {
  throw brokenConstraint(error) === 'venues_one_name'
    ? new Refusal('venue_name_taken', { faults: { name: 'taken' } })
    : error;
}

/** The list must not be empty. */
export async function addVenues(
  tx: Database,
  caller: AgencyCaller,
  wanted: readonly Omit<typeof venues.$inferInsert, 'agencyId'>[],
): Promise<{ record: Venue }[]> {
  const rows = await tx
    .insert(venues)
    .values(wanted.map(venue => ({ ...venue, agencyId: caller.agency.id })))
    .returning({ record: venueJson })
    .catch(refuseTakenName);
  await audit(
    tx,
    caller,
    rows.map(({ record: { id, name, address, lat, lng, checkInRadiusM } }) => ({
      action: 'venue.added',
      recordId: id,
      after: { name, address, lat, lng, checkInRadiusM },
    })),
  );
  return rows;
}

export function createVenue(
  db: Database,
  caller: AgencyCaller,
  { id, mapLink, ...fields }: BodyOf<typeof agencyEndpoints.createVenue>,
): Promise<Venue> {
  const after = withPosition(fields, mapLink);
  const { lat, lng } = after;
  if (lat === undefined || lng === undefined) {
    throw new Refusal('invalid', { faults: { mapLink: 'not_a_position' } });
  }
  return createRecord(db, venueList, caller, id, tx =>
    addVenues(tx, caller, [{ ...after, id, lat, lng }]),
  );
}

export function editVenue(
  db: Database,
  caller: AgencyCaller,
  id: string,
  { seen, mapLink, ...fields }: BodyOf<typeof agencyEndpoints.editVenue>,
): Promise<Venue> {
  const after = withPosition(fields, mapLink);
  return db.transaction(async tx => {
    const before = await lockRecord(tx, venueList, caller, id);
    refuseIfChanged(before, seen);
    const rows = await tx
      .update(venues)
      .set({ ...after, updatedAt: NOW })
      .where(eq(venues.id, id))
      .returning({ record: venueJson })
      .catch(refuseTakenName);
    const venue = found(rows).record;
    await audit(tx, caller, [
      { action: 'venue.edited', recordId: id, before, after },
    ]);
    await moveShifts(tx, caller, before, venue);
    return venue;
  });
}
