import { venueFieldsOf, type Venue } from '@callmark/contract';
import { and, eq, gte, not } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import { NOW } from '../../platform/db/columns';
import type { Database } from '../../platform/db/database';
import { editShifts } from '../scheduling/edit-shifts';
import { shifts } from '../shifts/tables';

/**
 * Carries a venue's edit to its shifts, as an edit of each, so that their people are told.
 * A shift that has ended keeps the place where it was worked.
 */
export async function moveShifts(
  tx: Database,
  caller: AgencyCaller,
  before: Venue,
  venue: Venue,
): Promise<void> {
  const upcoming = await tx
    .select({ id: shifts.id, radius: shifts.checkInRadiusM })
    .from(shifts)
    .where(
      and(
        eq(shifts.agencyId, venue.agencyId),
        eq(shifts.venueId, venue.id),
        gte(shifts.endTime, NOW),
        not(shifts.cancelled),
      ),
    );
  const edits = upcoming.map(({ id, radius }) => {
    const hasOwnRadius = radius !== before.checkInRadiusM;
    const checkInRadiusM = hasOwnRadius ? radius : venue.checkInRadiusM;
    return { id, changes: { ...venueFieldsOf(venue), checkInRadiusM } };
  });
  if (edits.length > 0) {
    await editShifts(tx, caller, edits);
  }
}
