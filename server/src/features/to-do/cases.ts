import {
  type BookingCheck,
  type BookingPolicy,
  type Cause,
  clashOf,
  failedChecks,
  groupBy,
} from '@callmark/contract';
import { and, eq, type SQL } from 'drizzle-orm';
import type { AgencyRules } from '../../platform/caller';
import { batchesOf } from '../../platform/db/batches';
import type { Database } from '../../platform/db/database';
import {
  type CandidateFacts,
  candidateFor,
  loadCandidates,
} from '../applications/candidates';
import { type CheckedShift, coveredChecks } from '../applications/overrides';
import { applications } from '../applications/tables';
import { shifts } from '../shifts/tables';

/** Few enough that judging them keeps no other request waiting. */
const PEOPLE_AT_A_TIME = 200;

/** A booking, with all that the rules need in order to judge it. */
interface Case {
  id: string;
  shift: CheckedShift;
  person: CandidateFacts;
  policy: BookingPolicy;
}

/** `which` may name the columns of applications and of their shifts. */
export async function* casesWhere(
  db: Database,
  agency: AgencyRules,
  which: SQL | undefined,
): AsyncGenerator<Case, undefined> {
  const { id, callTime, endTime, breakMin, qualificationIds, minimumAge } =
    shifts;
  const rows = await db
    .select({
      id: applications.id,
      talentId: applications.talentId,
      shift: { id, callTime, endTime, breakMin, qualificationIds, minimumAge },
    })
    .from(applications)
    .innerJoin(shifts, eq(id, applications.shiftId))
    .where(and(eq(shifts.agencyId, agency.id), which));

  const byPerson = groupBy(rows, ({ talentId }) => talentId);
  for (const talentIds of batchesOf([...byPerson.keys()], PEOPLE_AT_A_TIME)) {
    const theirs = talentIds.flatMap(each => byPerson.get(each) ?? []);
    const { people, policy } = await loadCandidates(
      db,
      agency,
      talentIds,
      theirs.map(({ shift }) => shift),
    );
    for (const row of theirs) {
      const person = people.get(row.talentId);
      if (person) {
        yield { ...row, person: candidateFor(person, row.shift), policy };
      }
    }
  }
}

/** `failed` leaves out the checks that the agency has set aside. */
export function obstaclesIn({ shift, person, policy }: Case): {
  clash: Cause | null;
  failed: BookingCheck[];
} {
  const covered = coveredChecks(shift, person, policy);
  return {
    clash: clashOf(shift, { ...person, zone: policy.timezone }),
    failed: failedChecks(shift, person, policy).filter(
      check => !covered.includes(check),
    ),
  };
}
