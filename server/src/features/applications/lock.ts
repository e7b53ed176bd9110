import type { Application, Profile, Shift } from '@callmark/contract';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Caller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { scopedRow } from '../../platform/db/scope';
import { found, Refusal } from '../../platform/refusal';
import { attendance } from '../attendance/tables';
import { audit } from '../audit/audit';
import { lockShift } from '../shifts/lock';
import { shifts } from '../shifts/tables';
import { lockPerson } from '../talent/lock';
import { applicationJson } from './records';
import { applications } from './tables';

type Edits = Partial<
  Pick<
    Application,
    | 'status'
    | 'bookedAt'
    | 'confirmedAt'
    | 'releaseRequestedAt'
    | 'releaseReason'
  >
>;

/** An application with its person and shift, all locked until `tx` ends. */
export interface LockedApplication {
  tx: Database;
  caller: Caller;
  application: Application;
  shift: Shift;
  person: Pick<Profile, 'status'>;
  checkedIn: boolean;
}

export const IS_CHECKED_IN: SQL = sql`exists (
  select from ${attendance}
  where ${attendance.shiftId} = ${applications.shiftId}
    and ${attendance.talentId} = ${applications.talentId})`;

export function withLockedApplication(
  db: Database,
  caller: Caller,
  id: string,
  decide: (locked: LockedApplication) => Promise<Application>,
): Promise<Application> {
  const row = scopedRow(applications, caller, id);
  return db.transaction(async tx => {
    const { talentId, shiftId } = found(
      await tx.select().from(applications).where(row),
    );
    const person = await lockPerson(tx, talentId);
    const shift = await lockShift(tx, caller, shiftId, 'no key update');
    const { application } = found(
      await tx
        .select({ application: applicationJson })
        .from(applications)
        .where(row)
        .for('update'),
    );
    const checkedIn =
      application.status === 'booked' &&
      (await tx.$count(applications, and(row, IS_CHECKED_IN))) > 0;
    return decide({ tx, caller, application, shift, person, checkedIn });
  });
}

/** Stores a decision, with the shift's count of filled spots and the audit trail. */
export async function saveApplication(
  { tx, caller, application }: LockedApplication,
  verb: string,
  edits: Edits,
): Promise<Application> {
  const { id, shiftId, talentId } = application;
  const { saved } = found(
    await tx
      .update(applications)
      .set(edits)
      .where(eq(applications.id, id))
      .returning({ saved: applicationJson }),
  );
  const spotsTaken =
    Number(saved.status === 'booked') - Number(application.status === 'booked');
  if (spotsTaken !== 0) {
    await tx
      .update(shifts)
      .set({ filled: sql`${shifts.filled} + ${spotsTaken}` })
      .where(eq(shifts.id, shiftId));
  }

  await audit(tx, caller, [
    {
      action: `application.${verb}`,
      recordId: id,
      shiftId,
      talentId,
      before: application,
      // The trail outlives erasure, so it keeps none of a person's own words.
      after: { ...edits, bookedAt: undefined, releaseReason: undefined },
    },
  ]);
  return saved;
}

export function requireUndecided({ status }: Application): void {
  if (status !== 'applied') {
    throw new Refusal('application_decided');
  }
}
