import type { Application, Shift } from '@callmark/contract';
import { and, eq } from 'drizzle-orm';
import type { Caller } from '../../platform/caller';
import { isAnyId } from '../../platform/db/any-id';
import type { Database } from '../../platform/db/database';
import { inScope } from '../../platform/db/scope';
import { found } from '../../platform/refusal';
import { type LockedRoster, shiftIn } from './locked-roster';
import { IS_CHECKED_IN, lockApplications } from './records';
import { changeRoster } from './roster';
import { type ApplicationEdits, saveApplications } from './save';
import { applications } from './tables';

/** An application with its person and shift, all locked. */
export interface LockedApplication {
  roster: LockedRoster;
  application: Application;
  shift: Shift;
  checkedIn: boolean;
}

/** Hands over those of the applications that are in the caller's scope. */
export function withLockedApplications<Result>(
  db: Database,
  caller: Caller,
  ids: readonly string[],
  decide: (roster: LockedRoster, locked: Application[]) => Promise<Result>,
): Promise<Result> {
  const { id, talentId, shiftId } = applications;
  const named = and(isAnyId(id, ids), inScope(applications, caller));
  return db.transaction(async tx =>
    changeRoster(
      tx,
      caller,
      await tx.select({ talentId, shiftId }).from(applications).where(named),
      async roster => decide(roster, await lockApplications(tx, named)),
    ),
  );
}

export function withLockedApplication(
  db: Database,
  { caller, params }: { caller: Caller; params: { id: string } },
  decide: (locked: LockedApplication) => Promise<Application>,
): Promise<Application> {
  return withLockedApplications(
    db,
    caller,
    [params.id],
    async (roster, all) => {
      const application = found(all);
      const shift = shiftIn(roster, application.shiftId);
      const arrived = and(eq(applications.id, params.id), IS_CHECKED_IN);
      const checkedIn =
        application.status === 'booked' &&
        (await roster.tx.$count(applications, arrived)) > 0;
      return decide({ roster, application, shift, checkedIn });
    },
  );
}

export async function saveApplication(
  { roster, application }: LockedApplication,
  verb: string,
  edits: ApplicationEdits,
): Promise<Application> {
  return found(await saveApplications(roster, [application], verb, edits));
}
