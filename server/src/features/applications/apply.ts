import { randomUUID } from 'node:crypto';
import {
  type Application,
  type BodyOf,
  type endpoints,
  whyClosed,
  whyNotApply,
} from '@callmark/contract';
import { and, eq, exists, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { TalentCaller } from '../../platform/caller';
import { createOnce } from '../../platform/db/create-once';
import type { Database } from '../../platform/db/database';
import { createLookup } from '../../platform/db/lookup';
import { rowIf } from '../../platform/db/row-if';
import { ownerOf, scopedRow } from '../../platform/db/scope';
import { found, Refusal, refuseIf } from '../../platform/refusal';
import { NAMED_SHIFT } from '../shifts/records';
import { shifts } from '../shifts/tables';
import { refuseIfTermsChanged } from '../shifts/terms';
import { type ApplyFacts, selectApplyFacts } from './apply-facts';
import { bookPeople } from './book';
import { applicationJson } from './records';
import { changeRoster } from './roster';
import { applications, IS_ACTIVE } from './tables';

interface ApplyCall {
  caller: TalentCaller;
  body: BodyOf<typeof endpoints.apply>;
}
type Apply = (call: ApplyCall) => Promise<Application>;

const COLUMNS = ['id', 'agencyId', 'talentId', 'shiftId'] as const;
type NewApplication = Record<(typeof COLUMNS)[number], string>;

/** People who rush for one shift queue behind its lock, and must leave connections free for check-ins. */
const MAX_BOOKING_CONNECTIONS = 3;

function requireCanApply({ caller, body }: ApplyCall, facts: ApplyFacts): void {
  const now = Date.now();
  if (!facts.hasActiveApplication && !whyClosed(facts.shift, now)) {
    refuseIfTermsChanged(facts.shift, body.termsVersion);
  }
  const zone = caller.agency.timezone;
  refuseIf(whyNotApply(facts.shift, { ...facts, zone }, now));
}

/** For a shift that is offered or auto-booked. Someone who fails a check stays an applicant. */
function applyAndBook(
  tx: Database,
  call: ApplyCall,
  values: NewApplication,
): Promise<Application> {
  return changeRoster(tx, call.caller, [values], async roster => {
    const facts = found(await selectApplyFacts(tx, values)).value;
    requireCanApply(call, facts);
    const { record } = found(
      await tx
        .insert(applications)
        .values(values)
        .returning({ record: applicationJson }),
    );
    return facts.offered || facts.autoBook
      ? ((await bookPeople(roster, [record])).booked[0] ?? record)
      : record;
  });
}

/**
 * A plain application is one read and one write, with no transaction. Booking
 * checks clashes again, so the write need only exclude a second application,
 * and a shift that has just closed or changed its terms.
 */
export function createApply(db: Database): Apply {
  const limitBookings = pLimit(MAX_BOOKING_CONNECTIONS);
  const readFacts = createLookup(
    db,
    'apply_facts',
    { agencyId: 'uuid', talentId: 'uuid', shiftId: 'uuid' },
    ids => selectApplyFacts(db, ids),
  );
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
      .for('share'),
  );
  const insert = db
    .insert(applications)
    .select(rowIf(applications, COLUMNS, unchanged))
    .onConflictDoNothing({
      target: [applications.talentId, applications.shiftId],
      where: IS_ACTIVE,
    })
    .returning({ record: applicationJson })
    .prepare('apply');

  const apply: Apply = async call => {
    const { id = randomUUID(), shiftId } = call.body;
    const values = { id, shiftId, ...ownerOf(call.caller) };
    const facts = await readFacts(values);
    if (!facts) {
      throw new Refusal('not_found');
    }
    requireCanApply(call, facts);
    if (facts.offered || facts.autoBook) {
      return limitBookings(() =>
        db.transaction(tx => applyAndBook(tx, call, values)),
      );
    }
    const { termsVersion } = facts.shift;
    const [made] = await insert.execute({ ...values, termsVersion });
    // Another call changed the facts between the read and the write, so read them again.
    return made?.record ?? apply(call);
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
