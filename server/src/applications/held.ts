import type { Application, Profile, Shift } from '@callmark/contract';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { attendance } from '../attendance/tables';
import { audit } from '../audit/audit';
import type { Database } from '../db/database';
import type { AgencyCaller, TalentCaller } from '../http/caller';
import { found, Refusal } from '../http/refusal';
import { lockShift } from '../shifts/lock';
import { shifts } from '../shifts/tables';
import { lockPerson } from '../talent/lock';
import { scopedRow } from '../talent/ownership';
import { applicationJson } from './records';
import { applications } from './tables';

type Caller = AgencyCaller | TalentCaller;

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

/** An application and what decides its fate, none of which can change until `tx` ends. */
export interface Held {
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

export function withApplication(
  db: Database,
  caller: Caller,
  id: string,
  decide: (held: Held) => Promise<Application>,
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
export async function save(
  { tx, caller, application }: Held,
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
  const actor = 'talentId' in caller ? 'talent' : 'agency';
  await audit(tx, { agencyId: caller.agency.id, actor }, [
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
