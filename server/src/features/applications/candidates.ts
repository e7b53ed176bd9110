import {
  type BookingPolicy,
  type Commitments,
  DAY_MS,
  type ShiftTimes,
  toIso,
  toMs,
  type WeeklySpan,
} from '@callmark/contract';
import { eq, type SQL, sql } from 'drizzle-orm';
import type { AgencyRules } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { jsonArray, jsonObject } from '../../platform/db/json';
import { nameIfFew } from '../../platform/db/kept-plan';
import { rendered } from '../../platform/db/rendered';
import { availability } from '../availability/tables';
import { CREDENTIALS } from '../qualifications/credentials';
import { qualifications } from '../qualifications/tables';
import { hasAccess } from '../talent/records';
import { talent } from '../talent/tables';
import { type BookedShift, commitmentsJson } from './commitments';
import { type CandidateWithOverrides, OVERRIDES } from './overrides';

/** All that the contract's booking checks, warnings and weekly hours need to know of a person. */
export interface CandidateFacts extends CandidateWithOverrides {
  id: string;
  hasAccess: boolean;
  timeOff: Commitments['timeOff'];
  availability: WeeklySpan[];
}

/** No rule looks further from a shift than the rest of its week. */
const REACH_MS = 8 * DAY_MS;

function reachOf(judged: readonly ShiftTimes[]): { from: string; to: string } {
  const calls = judged.map(({ callTime }) => toMs(callTime));
  const ends = judged.map(({ endTime }) => toMs(endTime));
  return {
    from: toIso(Math.min(...calls) - REACH_MS),
    to: toIso(Math.max(...ends) + REACH_MS),
  };
}

const { weekday, start, end } = availability;

/** For a query on talent, beside a relation `asked` with the reach of the shifts to be judged. */
const CANDIDATE_JSON: SQL<CandidateFacts> = rendered(
  jsonObject({
    id: talent.id,
    dateOfBirth: talent.dateOfBirth,
    weeklyHoursLimit: talent.weeklyHoursLimit,
    hasAccess,
    ...commitmentsJson(talent.id, sql`asked.since`, sql`asked.until`),
    ...CREDENTIALS,
    overrides: OVERRIDES,
    availability: jsonArray(
      jsonObject({ weekday, start, end }),
      sql`from ${availability} where ${availability.talentId} = ${talent.id}`,
    ),
  }).inlineParams(),
);

/**
 * Reads what it takes to judge any of these people for any of these shifts, of
 * which there must be one at least. It locks nothing, and leaves out anyone who
 * is not the agency's.
 */
export async function loadCandidates(
  db: Database,
  agency: AgencyRules,
  talentIds: readonly string[],
  judged: readonly ShiftTimes[],
): Promise<{ people: Map<string, CandidateFacts>; policy: BookingPolicy }> {
  const { from, to } = reachOf(judged);
  // In a subquery, whose values the planner cannot see, so that a kept plan is used.
  const asked = sql`(select ${from}::timestamptz, ${to}::timestamptz, ${sql.param([...new Set(talentIds)])}::uuid[] offset 0) asked (since, until, ids)`;
  const rows = await db
    .select({ person: CANDIDATE_JSON })
    .from(
      sql`${asked}, unnest(asked.ids) person (id),
      lateral (select * from ${talent} where ${talent.id} = person.id limit 1) ${talent}`,
    )
    .where(eq(talent.agencyId, agency.id))
    .prepare(nameIfFew('candidates', talentIds.length))
    .execute();
  const requirements = await db
    .select({
      id: qualifications.id,
      requiredOfEveryone: qualifications.requiredOfEveryone,
    })
    .from(qualifications)
    .where(eq(qualifications.agencyId, agency.id));
  return {
    people: new Map(rows.map(({ person }) => [person.id, person])),
    policy: { ...agency, qualifications: requirements },
  };
}

/** The person as the rules want them for one shift: with their other bookings near it. */
export function candidateFor(
  person: CandidateFacts,
  shift: BookedShift,
): CandidateFacts {
  const { from, to } = reachOf([shift]);
  const booked = person.booked.filter(
    ({ id, callTime, endTime }) =>
      id !== shift.id && endTime >= from && callTime <= to,
  );
  return { ...person, booked };
}
