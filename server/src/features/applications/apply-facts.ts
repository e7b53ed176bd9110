import {
  type Cause,
  type Commitments,
  type Shift,
  whyClosed,
  whyNotApply,
} from '@callmark/contract';
import { and, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../platform/db/database';
import { jsonObject } from '../../platform/db/json';
import { IS_OPEN, offers } from '../offers/tables';
import { hasApplication, shiftStatus } from '../shifts/records';
import { shifts } from '../shifts/tables';
import { whyTermsStale } from '../shifts/terms';
import { commitmentsJson } from './commitments';
import { wasTurnedAway } from './records';
import { IS_ACTIVE } from './tables';

/** What applying needs to know of one person and one shift. */
export interface ApplyFacts extends Omit<Commitments, 'zone'> {
  shift: Pick<Shift, 'callTime' | 'endTime' | 'status' | 'termsVersion'>;
  hasActiveApplication: boolean;
  offered: boolean;
  /** False for someone whom the agency has already turned away from the shift. */
  autoBook: boolean;
}

type Id = string | SQL;

function factsJson(talentId: Id): SQL<ApplyFacts> {
  const { callTime, endTime, termsVersion } = shifts;
  return jsonObject({
    shift: jsonObject({ callTime, endTime, termsVersion, status: shiftStatus }),
    hasActiveApplication: hasApplication(talentId, IS_ACTIVE),
    offered: sql<boolean>`exists (select from ${offers}
      where ${offers.shiftId} = ${shifts.id} and ${offers.talentId} = ${talentId} and ${IS_OPEN})`,
    autoBook: sql<boolean>`${shifts.autoBook} and not ${wasTurnedAway(talentId, shifts.id)}`,
    ...commitmentsJson(talentId, callTime, endTime),
  });
}

/** Selects no row unless the shift is the agency's. */
export function selectApplyFacts(
  db: Database,
  {
    agencyId,
    talentId,
    shiftId,
  }: Record<'agencyId' | 'talentId' | 'shiftId', Id>,
): SQLWrapper & PromiseLike<{ value: ApplyFacts }[]> {
  return db
    .select({ value: factsJson(talentId) })
    .from(shifts)
    .where(and(eq(shifts.id, shiftId), eq(shifts.agencyId, agencyId)));
}

/** New terms may be the cause of a clash, so `changed` comes first, unless the shift is closed or already applied for. */
export function whyNotApplyAsSeen(
  facts: ApplyFacts,
  termsVersion: number | undefined,
  zone: string,
): Cause | null {
  const { shift, hasActiveApplication } = facts;
  const now = Date.now();
  const stale = whyTermsStale(shift, termsVersion);
  return stale && !hasActiveApplication && !whyClosed(shift, now)
    ? stale
    : whyNotApply(shift, { ...facts, zone }, now);
}
