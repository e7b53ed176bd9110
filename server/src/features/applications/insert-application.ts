import { type Application, memoize } from '@callmark/contract';
import DataLoader from 'dataloader';
import { sql } from 'drizzle-orm';
import type { TalentCaller } from '../../platform/caller';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/db/database';
import { opaqueParam } from '../../platform/db/opaque-param';
import { selectRow } from '../../platform/db/row-if';
import { shifts } from '../shifts/tables';
import { applicationJson } from './records';
import { applications, IS_ACTIVE } from './tables';

interface Asked extends Pick<Application, 'id' | 'talentId' | 'shiftId'> {
  /** The shift's, when the rules were checked. */
  termsVersion: number;
}

type Insert = (
  agencyId: string,
  asked: readonly Asked[],
) => Promise<(Application | undefined)[]>;

/** Unless it `waits`, it passes over a shift that is locked and an id that is taken, so that neither holds up the other rows. */
function prepareInsert(
  db: Database,
  name: string,
  { waits }: { waits: boolean },
): Insert {
  const agencyId = opaqueParam('agencyId', 'uuid');
  const row = selectRow(applications, {
    agencyId,
    id: sql`asked.id`,
    talentId: sql`asked."talentId"`,
    shiftId: sql`asked."shiftId"`,
  });
  // In one order, so that two statements with the same rows cannot deadlock.
  const rows = sql`${row}
    from json_to_recordset(${opaqueParam('asked', 'json')}) asked (id uuid, "talentId" uuid, "shiftId" uuid, "termsVersion" int)
    where exists (
      select from ${shifts}
      where ${shifts.id} = asked."shiftId" and ${shifts.agencyId} = ${agencyId}
        and not ${shifts.cancelled} and ${shifts.filled} < ${shifts.spots} and ${shifts.termsVersion} = asked."termsVersion"
      for share ${sql.raw(waits ? '' : 'skip locked')})
    order by asked."talentId", asked."shiftId"`;
  const statement = db
    .insert(applications)
    .select(rows)
    .onConflictDoNothing(
      waits
        ? {
            target: [applications.talentId, applications.shiftId],
            where: IS_ACTIVE,
          }
        : {},
    )
    .returning({ record: applicationJson })
    .prepare(name);

  return async (agency, asked) => {
    const made = await statement.execute({
      agencyId: agency,
      asked: JSON.stringify(asked),
    });
    const byId = new Map(made.map(({ record }) => [record.id, record]));
    return asked.map(({ id, talentId }) => {
      const record = byId.get(id);
      // Two people may have sent the same id.
      return record?.talentId === talentId ? record : undefined;
    });
  };
}

/**
 * Stores an application, unless it is a second one or its shift has just closed or changed its
 * terms. An agency's applications that arrive together share one statement, and so one commit.
 */
export function createInsertApplication({
  db,
  admission,
}: Context): (
  caller: TalentCaller,
  asked: Asked,
) => Promise<Application | undefined> {
  const atOnce = prepareInsert(db, 'apply', { waits: false });
  const afterWaiting = prepareInsert(db, 'apply_after_waiting', {
    waits: true,
  });
  const loaderOf = memoize(
    (agencyId: string) =>
      new DataLoader((asked: readonly Asked[]) => atOnce(agencyId, asked), {
        cache: false,
        batchScheduleFn: setImmediate,
      }),
  );

  return async (caller, asked) => {
    const agencyId = caller.agency.id;
    const made = await loaderOf(agencyId).load(asked);
    // Only a write that may wait for the shift's lock goes through the admission queue.
    return (
      made ??
      (await admission.write(caller, () => afterWaiting(agencyId, [asked])))[0]
    );
  };
}
