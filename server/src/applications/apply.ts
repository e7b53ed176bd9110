import { randomUUID } from 'node:crypto';
import { type Application, whyNotApply } from '@callmark/contract';
import { and, exists, not, sql } from 'drizzle-orm';
import { createOnce } from '../db/create-once';
import type { Database } from '../db/database';
import { rowIf } from '../db/row-if';
import type { TalentCaller } from '../http/caller';
import { found, refuseIf } from '../http/refusal';
import { hasApplication, NAMED_SHIFT, shiftStatus } from '../shifts/records';
import { shifts } from '../shifts/tables';
import { ownerOf, ownRow } from '../talent/ownership';
import { commitmentsOf } from './commitments';
import { applicationJson, IS_ACTIVE } from './records';
import { applications } from './tables';

type Apply = (call: {
  caller: TalentCaller;
  body: { id?: string; shiftId: string };
}) => Promise<Application>;

const TALENT_ID = sql.placeholder('talentId');

/**
 * One read and one write, with no transaction. Booking checks spots and clashes
 * again, so the write need only exclude a second application and a cancelled shift.
 */
export function createApply(db: Database): Apply {
  const readFacts = db
    .select({
      shift: {
        callTime: shifts.callTime,
        endTime: shifts.endTime,
        status: shiftStatus,
      },
      commitments: commitmentsOf(TALENT_ID),
      hasActiveApplication: hasApplication(TALENT_ID, IS_ACTIVE),
    })
    .from(shifts)
    .where(NAMED_SHIFT)
    .prepare('apply_facts');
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
    const { shift, commitments, hasActiveApplication } = found(
      await readFacts.execute(values),
    );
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
          .where(ownRow(applications, call.caller, id)),
    );
}
