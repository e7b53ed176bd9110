import { randomUUID } from 'node:crypto';
import type { Application, BodyOf, endpoints } from '@callmark/contract';
import { and, eq, exists, sql } from 'drizzle-orm';
import type { TalentCaller } from '../../platform/caller';
import type { Context } from '../../platform/context';
import { createOnce } from '../../platform/db/create-once';
import type { Database } from '../../platform/db/database';
import { createLookup } from '../../platform/db/lookup';
import { rowIf } from '../../platform/db/row-if';
import { ownerOf, scopedRow } from '../../platform/db/scope';
import { Refusal, refuseIf } from '../../platform/refusal';
import { NAMED_SHIFT } from '../shifts/records';
import { shifts } from '../shifts/tables';
import { createApplyAndBook } from './apply-and-book';
import { selectApplyFacts, whyNotApplyAsSeen } from './apply-facts';
import { applicationJson } from './records';
import { applications, IS_ACTIVE } from './tables';

type Apply = (call: {
  caller: TalentCaller;
  body: BodyOf<typeof endpoints.apply>;
}) => Promise<Application>;

const COLUMNS = ['id', 'agencyId', 'talentId', 'shiftId'] as const;

function prepareInsert(
  db: Database,
  name: string,
  options?: { skipLocked: true },
): {
  execute: (
    values: Record<string, unknown>,
  ) => Promise<{ record: Application }[]>;
} {
  const unchanged = exists(
    db
      .select({ id: shifts.id })
      .from(shifts)
      .where(
        and(
          NAMED_SHIFT,
          sql`not ${shifts.cancelled} and ${shifts.filled} < ${shifts.spots}`,
          eq(shifts.termsVersion, sql.placeholder('termsVersion')),
        ),
      )
      .for('share', options),
  );
  return db
    .insert(applications)
    .select(rowIf(applications, COLUMNS, unchanged))
    .onConflictDoNothing({
      target: [applications.talentId, applications.shiftId],
      where: IS_ACTIVE,
    })
    .returning({ record: applicationJson })
    .prepare(name);
}

/**
 * A plain application is one read and one write, with no transaction. Booking
 * checks clashes again, so the write need only exclude a second application,
 * and a shift that has just closed or changed its terms.
 */
export function createApply(context: Context): Apply {
  const { db, admission } = context;
  const applyAndBook = createApplyAndBook(context);
  const readFacts = createLookup(
    db,
    'apply_facts',
    { agencyId: 'uuid', talentId: 'uuid', shiftId: 'uuid' },
    ids => selectApplyFacts(db, ids),
  );
  const insertAtOnce = prepareInsert(db, 'apply', { skipLocked: true });
  const insertAfterWaiting = prepareInsert(db, 'apply_after_waiting');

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
    const values = { ...row, termsVersion: facts.shift.termsVersion };
    const atOnce = await insertAtOnce.execute(values);
    // Only a write that may wait for the shift's lock goes through the admission queue.
    const [made] =
      atOnce.length > 0
        ? atOnce
        : await admission.write(caller, () =>
            insertAfterWaiting.execute(values),
          );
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
