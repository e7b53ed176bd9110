import { and, eq, gt, inArray, not, or, type SQL } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import { batchesOf } from '../../platform/db/batches';
import { NOW } from '../../platform/db/columns';
import type { Database } from '../../platform/db/database';
import { audit } from '../audit/audit';
import type { Notice } from '../notifications/notify';
import { shifts } from '../shifts/tables';
import { lockPerson } from '../talent/lock';
import { IS_CHECKED_IN } from './lock';
import { applications, IS_ACTIVE, IS_BOOKED } from './tables';

/** Cancels the active applications among `which`, and frees their spots. Lock their shifts first. */
export async function cancelApplications(
  tx: Database,
  caller: AgencyCaller,
  which: SQL | undefined,
): Promise<Omit<Notice, 'details'>[]> {
  const active = await tx
    .select({
      status: applications.status,
      subject: {
        recordId: applications.id,
        shiftId: applications.shiftId,
        talentId: applications.talentId,
      },
    })
    .from(applications)
    .where(and(which, IS_ACTIVE))
    .for('update');
  const subjects = active.map(({ subject }) => subject);
  const after = { status: 'cancelled' } as const;
  const stillBooked = and(eq(applications.shiftId, shifts.id), IS_BOOKED);

  for (const batch of batchesOf(subjects)) {
    const ids = batch.map(({ recordId }) => recordId);
    await tx
      .update(applications)
      .set(after)
      .where(inArray(applications.id, ids));
  }
  await tx
    .update(shifts)
    .set({ filled: tx.$count(applications, stillBooked) })
    .where(
      inArray(shifts.id, [...new Set(subjects.map(each => each.shiftId))]),
    );
  await audit(
    tx,
    caller,
    active.map(({ status, subject }) => ({
      ...subject,
      action: 'application.cancelled',
      before: { status },
      after,
    })),
  );
  return subjects;
}

/** Frees the spots of someone who is leaving. A booking that has begun stays, since it may be owed pay. */
export async function cancelUpcomingApplications(
  tx: Database,
  caller: AgencyCaller,
  talentId: string,
): Promise<void> {
  await lockPerson(tx, talentId);
  const upcoming = await tx
    .select({ id: applications.id })
    .from(shifts)
    .innerJoin(applications, eq(applications.shiftId, shifts.id))
    .where(
      and(
        eq(applications.talentId, talentId),
        IS_ACTIVE,
        gt(shifts.endTime, NOW),
        or(gt(shifts.callTime, NOW), not(IS_BOOKED)),
      ),
    )
    .orderBy(shifts.id)
    .for('no key update', { of: shifts });
  const theirs = inArray(
    applications.id,
    upcoming.map(({ id }) => id),
  );
  // Waits for any check-in under way, so that the next statement sees it.
  await tx.select().from(applications).where(theirs).for('update');
  await cancelApplications(tx, caller, and(theirs, not(IS_CHECKED_IN)));
}
