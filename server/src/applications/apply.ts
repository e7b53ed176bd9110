import { randomUUID } from 'node:crypto';
import {
  type Application,
  type Commitments,
  type Shift,
  whyNotApply,
} from '@callmark/contract';
import { and, eq, exists, not, type SQL, sql } from 'drizzle-orm';
import { createOnce } from '../db/create-once';
import type { Database } from '../db/database';
import { createLookup } from '../db/lookup';
import { rowIf } from '../db/row-if';
import type { TalentCaller } from '../http/caller';
import { Refusal, refuseIf } from '../http/refusal';
import { hasApplication, NAMED_SHIFT, shiftStatus } from '../shifts/records';
import { shifts } from '../shifts/tables';
import { ownerOf, scopedRow } from '../talent/ownership';
import { commitmentsOf } from './commitments';
import { applicationJson, IS_ACTIVE } from './records';
import { applications } from './tables';

type Apply = (call: {
  caller: TalentCaller;
  body: { id?: string; shiftId: string };
}) => Promise<Application>;

interface Facts {
  shift: Pick<Shift, 'callTime' | 'endTime' | 'status'>;
  commitments: Omit<Commitments, 'zone'>;
  hasActiveApplication: boolean;
}

function factsFor(talentId: SQL): SQL<Facts> {
  return sql`json_build_object(
    'shift', json_build_object('callTime', ${shifts.callTime}, 'endTime', ${shifts.endTime}, 'status', ${shiftStatus}),
    'commitments', ${commitmentsOf(talentId)},
    'hasActiveApplication', ${hasApplication(talentId, IS_ACTIVE)})`;
}

/**
 * One read and one write, with no transaction. Booking checks spots and clashes
 * again, so the write need only exclude a second application and a cancelled shift.
 */
export function createApply(db: Database): Apply {
  const readFacts = createLookup(
    db,
    'apply_facts',
    { agencyId: 'uuid', talentId: 'uuid', shiftId: 'uuid' },
    ({ agencyId, talentId, shiftId }) =>
      db
        .select({ value: factsFor(talentId) })
        .from(shifts)
        .where(and(eq(shifts.id, shiftId), eq(shifts.agencyId, agencyId))),
  );
  const goingAhead = exists(
    db
      .select({ id: shifts.id })
      .from(shifts)
      .where(and(NAMED_SHIFT, not(shifts.cancelled)))
      .for('key share'),
  );
  const insert = db
    .insert(applications)
    .select(
      rowIf(
        applications,
        ['id', 'agencyId', 'talentId', 'shiftId'],
        goingAhead,
      ),
    )
    .onConflictDoNothing({
      target: [applications.talentId, applications.shiftId],
      where: IS_ACTIVE,
    })
    .returning({ record: applicationJson })
    .prepare('apply');

  const apply: Apply = async ({ caller, body }) => {
    const values = { id: randomUUID(), ...body, ...ownerOf(caller) };
    const facts = await readFacts(values);
    if (!facts) {
      throw new Refusal('not_found');
    }
    const { shift, commitments, hasActiveApplication } = facts;
    const zone = caller.agency.timezone;
    const person = { ...commitments, hasActiveApplication, zone };
    refuseIf(whyNotApply(shift, person, Date.now()));
    const [made] = await insert.execute(values);
    // Another call came in between, and the facts now say which.
    return made?.record ?? apply({ caller, body });
  };

  return call =>
    createOnce(
      call.body.id,
      () => apply(call),
      id =>
        db
          .select({ record: applicationJson })
          .from(applications)
          .where(scopedRow(applications, call.caller, id)),
    );
}
