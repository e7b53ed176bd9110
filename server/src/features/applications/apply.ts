import { randomUUID } from 'node:crypto';
import { type Application, whyNotApply } from '@callmark/contract';
import { and, exists, not } from 'drizzle-orm';
import type { TalentCaller } from '../../platform/caller';
import { createOnce } from '../../platform/db/create-once';
import type { Database } from '../../platform/db/database';
import { createLookup } from '../../platform/db/lookup';
import { rowIf } from '../../platform/db/row-if';
import { ownerOf, scopedRow } from '../../platform/db/scope';
import { Refusal, refuseIf } from '../../platform/refusal';
import { NAMED_SHIFT } from '../shifts/records';
import { shifts } from '../shifts/tables';
import { selectBookingFacts } from './booking-facts';
import { applicationJson } from './records';
import { applications, IS_ACTIVE } from './tables';

type Apply = (call: {
  caller: TalentCaller;
  body: { id?: string; shiftId: string };
}) => Promise<Application>;

/**
 * One read and one write, with no transaction. Booking checks spots and clashes
 * again, so the write need only exclude a second application and a cancelled shift.
 */
export function createApply(db: Database): Apply {
  const readFacts = createLookup(
    db,
    'apply_facts',
    { agencyId: 'uuid', talentId: 'uuid', shiftId: 'uuid' },
    ids => selectBookingFacts(db, ids),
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
    const zone = caller.agency.timezone;
    refuseIf(whyNotApply(facts.shift, { ...facts, zone }, Date.now()));
    const [made] = await insert.execute(values);
    // Another call changed the facts between the read and the write, so read them again.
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
