import {
  type Application,
  type Cause,
  changesBetween,
  clashOf,
  fallsOnDays,
  overlaps,
} from '@callmark/contract';
import { and } from 'drizzle-orm';
import { isAnyId } from '../../platform/db/any-id';
import { Refusal } from '../../platform/refusal';
import { candidateFor, loadCandidates } from '../applications/candidates';
import type { LockedRoster } from '../applications/locked-roster';
import { IS_CHECKED_IN } from '../applications/records';
import { applications } from '../applications/tables';
import type { Revision } from './edit-limits';

interface Clash {
  booking: Application;
  cause: Cause;
  release?: boolean;
}

/** Only what the moves cause counts. Time off that was approved over a booking does not block that shift's edits. */
async function findClashes(
  { tx, caller: { agency } }: LockedRoster,
  moves: ReadonlyMap<string, Revision>,
  bookings: readonly Application[],
): Promise<Clash[]> {
  const { people } = await loadCandidates(
    tx,
    agency,
    bookings.map(({ talentId }) => talentId),
    [...moves.values()].map(({ after }) => after),
  );
  const zone = agency.timezone;
  return bookings.flatMap(booking => {
    const move = moves.get(booking.shiftId);
    const person = people.get(booking.talentId);
    if (!move || !person) {
      return [];
    }
    const { booked, timeOff } = candidateFor(person, move.after);
    const cause = clashOf(move.after, {
      booked: booked.filter(
        other => !overlaps(move.before, moves.get(other.id)?.before ?? other),
      ),
      timeOff: timeOff.filter(days => !fallsOnDays(move.before, days, zone)),
      zone,
    });
    return cause ? [{ booking, cause, release: move.releaseClashes }] : [];
  });
}

/**
 * Call it once the edits are saved. It gives the bookings that must be released,
 * and refuses if any may not be: one whose person has checked in never may.
 */
export async function bookingsToRelease(
  roster: LockedRoster,
  revisions: readonly Revision[],
  active: readonly Application[],
): Promise<Application[]> {
  const moves = new Map(
    revisions
      .filter(({ before, after }) =>
        changesBetween(before, after).includes('time'),
      )
      .map(move => [move.after.id, move]),
  );
  const moved = active.filter(
    ({ status, shiftId }) => status === 'booked' && moves.has(shiftId),
  );
  if (moved.length === 0) {
    return [];
  }
  const clashes = await findClashes(roster, moves, moved);
  const ids = clashes.map(({ booking }) => booking.id);
  const arrived = await roster.tx
    .select({ id: applications.id })
    .from(applications)
    .where(and(isAnyId(applications.id, ids), IS_CHECKED_IN));
  const checkedIn = new Set(arrived.map(({ id }) => id));

  const standing = clashes.filter(
    ({ booking, release }) => !release || checkedIn.has(booking.id),
  );
  if (standing[0]) {
    const talentIds = new Set(standing.map(({ booking }) => booking.talentId));
    throw new Refusal(standing[0].cause, { talentIds: [...talentIds] });
  }
  return clashes.map(({ booking }) => booking);
}
