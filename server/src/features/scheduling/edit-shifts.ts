import { isDeepStrictEqual } from 'node:util';
import {
  changesBetween,
  hasBegun,
  hasEnded,
  type NewShift,
  overlaps,
  type Shift,
  toIso,
  toMs,
} from '@callmark/contract';
import { and, isNotNull, sql } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import { isAnyId } from '../../platform/db/any-id';
import type { Database } from '../../platform/db/database';
import { updateRows } from '../../platform/db/insert-rows';
import { refuseIfChanged } from '../../platform/refusal';
import { cancelAndTell } from '../applications/cancel';
import { type LockedRoster, shiftIn } from '../applications/locked-roster';
import { NO_OVERRIDE } from '../applications/overrides';
import { lockApplications } from '../applications/records';
import { changeCrews } from '../applications/roster';
import { applications, IS_ACTIVE } from '../applications/tables';
import { audit } from '../audit/audit';
import { shiftJson } from '../shifts/records';
import { shifts } from '../shifts/tables';
import { bookingsToRelease } from './clashes';
import { requireEditsAllowed, type Revision } from './edit-limits';
import { keepAgreedTerms, tellOfEdit } from './tell-crew';

type ShiftChanges = Partial<
  Pick<Shift, Exclude<keyof NewShift, 'id'> | 'eventName'>
>;

interface ShiftEdit {
  id: string;
  /** Any ids among them must have passed `withReferences`. */
  changes: ShiftChanges;
  releaseClashes?: boolean;
  seen?: string;
}

/** Pay needs the end as it was planned, if the agency cuts the shift short while it runs. Moving the whole shift is no cut. */
function plannedEndOf(
  { before, after }: Revision,
  stored: string | null,
  now: number,
): string | null {
  const running = hasBegun(before, now) && !hasEnded(before, now);
  const planned = stored ?? (running ? before.endTime : null);
  if (!planned || !hasBegun(after, now) || !overlaps(before, after)) {
    return null;
  }
  const movedUp = Math.max(0, toMs(before.callTime) - toMs(after.callTime));
  const end = toIso(toMs(planned) - movedUp);
  return after.endTime < end ? end : null;
}

async function saveRevisions(
  roster: LockedRoster,
  revisions: readonly (Revision & ShiftEdit)[],
): Promise<void> {
  const { tx, caller, now } = roster;
  const ids = revisions.map(({ id }) => id);
  const stored = await tx
    .select({ id: shifts.id, end: shifts.plannedEndTime })
    .from(shifts)
    .where(isAnyId(shifts.id, ids));
  const plannedEnds = new Map(stored.map(({ id, end }) => [id, end]));
  // Each row needs a value for every field that any of them changes.
  const fields = new Set(revisions.flatMap(each => Object.keys(each.changes)));
  const update = updateRows(
    shifts,
    revisions.map(revision => {
      const { id, before, after } = revision;
      const newTerms = changesBetween(before, after).length > 0;
      return {
        ...Object.fromEntries(
          Object.entries(after).filter(([field]) => fields.has(field)),
        ),
        id,
        termsVersion: before.termsVersion + Number(newTerms),
        plannedEndTime: plannedEndOf(
          revision,
          plannedEnds.get(id) ?? null,
          now,
        ),
      };
    }),
  );
  const { rows } = await tx.execute<{ record: Shift }>(
    sql`${update} returning ${shiftJson} as record`,
  );
  rows.forEach(({ record }) => roster.shifts.set(record.id, record));
  await audit(
    tx,
    caller,
    revisions.map(({ id, before, changes }) => ({
      action: 'shift.edited',
      recordId: id,
      shiftId: id,
      before,
      after: changes,
    })),
  );
}

/** An override was given for certain times. Beyond those, the agency must decide again. */
async function endOverrides(
  tx: Database,
  revisions: readonly Revision[],
): Promise<void> {
  const moved = revisions
    .filter(
      ({ before, after }) =>
        after.callTime < before.callTime || after.endTime > before.endTime,
    )
    .map(({ after }) => after.id);
  if (moved.length > 0) {
    await tx
      .update(applications)
      .set(NO_OVERRIDE)
      .where(
        and(
          isAnyId(applications.shiftId, moved),
          isNotNull(applications.overriddenChecks),
        ),
      );
  }
}

async function followUp(
  roster: LockedRoster,
  revisions: readonly Revision[],
): Promise<void> {
  const byShift = new Map(revisions.map(each => [each.after.id, each]));
  const active = await lockApplications(
    roster.tx,
    and(isAnyId(applications.shiftId, byShift.keys()), IS_ACTIVE),
  );
  const affected = await keepAgreedTerms(
    roster,
    active.flatMap(application => {
      const revision = byShift.get(application.shiftId);
      return revision ? [{ ...revision, application }] : [];
    }),
  );
  const released = new Set(
    await bookingsToRelease(
      roster,
      revisions,
      affected.map(({ application }) => application),
    ),
  );
  await cancelAndTell(roster, [...released], {
    scope: 'booking',
    note: null,
    moved: true,
  });
  for (const each of affected) {
    if (!released.has(each.application)) {
      tellOfEdit(roster, each);
    }
  }
}

/**
 * Makes all the edits or refuses, and answers with the shifts in the same order.
 * Each shift comes once. Shifts that move together are judged where they end up.
 */
export function editShifts(
  tx: Database,
  caller: AgencyCaller,
  edits: readonly ShiftEdit[],
): Promise<Shift[]> {
  const ids = edits.map(({ id }) => id);
  return changeCrews(tx, caller, ids, async roster => {
    const revisions = edits
      .map(edit => {
        const before = shiftIn(roster, edit.id);
        return { ...edit, before, after: { ...before, ...edit.changes } };
      })
      .filter(({ before, after }) => !isDeepStrictEqual(before, after));
    if (revisions.length > 0) {
      revisions.forEach(({ before, seen }) => refuseIfChanged(before, seen));
      await requireEditsAllowed(tx, revisions);
      await saveRevisions(roster, revisions);
      await followUp(roster, revisions);
      await endOverrides(tx, revisions);
    }
    return ids.map(id => shiftIn(roster, id));
  });
}
