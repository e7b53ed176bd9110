import { toIso } from '@callmark/contract';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { AgencyRules } from '../../platform/caller';
import { isAnyId } from '../../platform/db/any-id';
import type { Database } from '../../platform/db/database';
import { queue, type Task } from '../../platform/jobs/queue';
import { found } from '../../platform/refusal';
import { mapInSlices } from '../../platform/slices';
import { agencyRulesJson } from '../agencies/records';
import { agencies } from '../agencies/tables';
import { type Notice, notify } from '../notifications/notify';
import { talent } from '../talent/tables';
import {
  type Opening,
  openingsFor,
  readOpenings,
  readProspects,
  TOLD_AT,
} from './audience';

/** Shifts that are published one by one are a batch until they stop for this long. */
const QUIET_MS = 5000;
/** How long until the person may be told again. Zero or less means now. */
const WAIT_MS = sql`coalesce(extract(epoch from ${TOLD_AT} + interval '1 hour' - now()) * 1000, 0)::int`;
/** People times shifts in one step, which keeps its transaction short. */
const PAIRS_AT_ONCE = 50_000;
const MAX_PEOPLE_AT_ONCE = 200;

function wantsAlerts(agencyId: string): SQL | undefined {
  return and(
    eq(talent.agencyId, agencyId),
    eq(talent.status, 'active'),
    eq(talent.newShiftAlerts, true),
  );
}

/** Call it in the transaction that publishes the shifts. */
export async function queueAnnouncement(
  tx: Database,
  agencyId: string,
  shiftIds: readonly string[],
): Promise<void> {
  const [anyone] = await tx
    .select({ id: talent.id })
    .from(talent)
    .where(wantsAlerts(agencyId))
    .limit(1);
  if (anyone && shiftIds.length > 0) {
    // Single shifts share one job, which each puts off. A batch has its own, as its transaction may be long.
    const topic = shiftIds.length > 1 ? shiftIds[0] : 'single';
    await queue(tx, announceShifts, [
      { personId: agencyId, payload: { agencyId }, topic, delayMs: QUIET_MS },
    ]);
  }
}

async function tell(
  tx: Database,
  agency: AgencyRules,
  talentIds: string[],
  openings: readonly Opening[],
): Promise<void> {
  // Two announcements at once must not both find the same person untold.
  await tx.execute(
    sql`select pg_advisory_xact_lock(hashtext(${announceShifts.name}), hashtext(${agency.id}))`,
  );
  const people = await readProspects(
    tx,
    and(isAnyId(talent.id, talentIds), sql`${WAIT_MS} <= 0`),
  );
  const notices = await mapInSlices(people, (person): Notice | undefined => {
    const [first, ...rest] = openingsFor(person, openings, agency.timezone);
    if (!first) {
      return undefined;
    }
    const shiftId = rest.length === 0 ? first.id : null;
    const details = { kind: 'new_shifts', count: 1 + rest.length } as const;
    return { talentId: person.id, shiftId, recordId: null, details };
  });
  await notify(tx, agency, notices);
}

/** Comes back for those who were told within the hour, if a shift has been published since. */
async function queueForLater(
  db: Database,
  agencyId: string,
  openings: readonly Opening[],
): Promise<void> {
  const newest = openings.reduce(
    (latest, { publishedAt }) => Math.max(latest, publishedAt),
    0,
  );
  const { delayMs } = found(
    await db
      .select({ delayMs: sql<number | null>`min(${WAIT_MS})` })
      .from(talent)
      .where(
        and(
          wantsAlerts(agencyId),
          sql`${WAIT_MS} > 0 and ${TOLD_AT} < ${toIso(newest)}`,
        ),
      ),
  );
  if (delayMs !== null) {
    await queue(db, announceShifts, [
      { personId: agencyId, payload: { agencyId }, topic: 'later', delayMs },
    ]);
  }
}

/** Tells each person how many shifts they could take of those published since they were last told. */
export const announceShifts: Task<{ agencyId: string }> = {
  name: 'announce_shifts',
  async run({ db }, { agencyId }) {
    const { agency } = found(
      await db
        .select({ agency: agencyRulesJson })
        .from(agencies)
        .where(eq(agencies.id, agencyId)),
    );
    const openings = await readOpenings(db, agency);
    if (openings.length === 0) {
      return;
    }
    await queueForLater(db, agencyId, openings);
    const people = await db
      .select({ id: talent.id })
      .from(talent)
      .where(and(wantsAlerts(agencyId), sql`${WAIT_MS} <= 0`));
    const step = Math.min(
      MAX_PEOPLE_AT_ONCE,
      Math.ceil(PAIRS_AT_ONCE / openings.length),
    );
    while (people.length > 0) {
      const ids = people.splice(-step).map(({ id }) => id);
      await db.transaction(tx => tell(tx, agency, ids, openings));
    }
  },
};
