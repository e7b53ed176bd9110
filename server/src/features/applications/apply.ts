import { randomUUID } from 'node:crypto';
import type { Application, BodyOf, endpoints } from '@callmark/contract';
import type { TalentCaller } from '../../platform/caller';
import type { Context } from '../../platform/context';
import { createOnce } from '../../platform/db/create-once';
import { createLookup } from '../../platform/db/lookup';
import { ownerOf, scopedRow } from '../../platform/db/scope';
import { Refusal, refuseIf } from '../../platform/refusal';
import { createApplyAndBook } from './apply-and-book';
import { selectApplyFacts, whyNotApplyAsSeen } from './apply-facts';
import { createInsertApplication } from './insert-application';
import { applicationJson } from './records';
import { applications } from './tables';

type Apply = (call: {
  caller: TalentCaller;
  body: BodyOf<typeof endpoints.apply>;
}) => Promise<Application>;

/**
 * A plain application is one read and one write, with no transaction. Booking
 * checks clashes again, so the write need only exclude a second application,
 * and a shift that has just closed or changed its terms.
 */
export function createApply(context: Context): Apply {
  const { db } = context;
  const applyAndBook = createApplyAndBook(context);
  const readFacts = createLookup(
    db,
    'apply_facts',
    { agencyId: 'uuid', talentId: 'uuid', shiftId: 'uuid' },
    ids => selectApplyFacts(db, ids),
  );
  const insert = createInsertApplication(context);

  const apply: Apply = async ({ caller, body }) => {
    const { id = randomUUID(), shiftId, termsVersion } = body;
    const row = { id, shiftId, ...ownerOf(caller) };
    const facts = await readFacts(row);
    if (!facts) {
      throw new Refusal('not_found');
    }
    refuseIf(whyNotApplyAsSeen(facts, termsVersion, caller.agency.timezone));
    if (facts.offered || facts.autoBook) {
      return applyAndBook({ caller, row, termsVersion });
    }
    const made = await insert(caller, {
      ...row,
      termsVersion: facts.shift.termsVersion,
    });
    // Another call changed the facts between the read and the write, so read them again.
    return made ?? apply({ caller, body });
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
