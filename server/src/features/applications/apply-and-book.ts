import type { Application, Cause } from '@callmark/contract';
import { sql } from 'drizzle-orm';
import { shareWrites } from '../../platform/admission/shared-writes';
import type { TalentCaller } from '../../platform/caller';
import type { Context } from '../../platform/context';
import { insertRows } from '../../platform/db/insert-rows';
import { found, Refusal } from '../../platform/refusal';
import { placementRows } from '../shifts/placements';
import {
  type ApplyFacts,
  selectApplyFacts,
  whyNotApplyAsSeen,
} from './apply-facts';
import { bookPeople } from './book';
import type { LockedRoster } from './locked-roster';
import { applicationJson } from './records';
import { changeRoster } from './roster';
import { applications } from './tables';

interface Applicant {
  caller: TalentCaller;
  row: Record<'id' | 'agencyId' | 'talentId' | 'shiftId', string>;
  termsVersion?: number;
}

type Answer = Application | Cause;

async function whyNotEach(
  { tx, caller: { agency } }: LockedRoster,
  applicants: readonly Applicant[],
): Promise<(Cause | null)[]> {
  const facts = selectApplyFacts(tx, {
    agencyId: agency.id,
    talentId: sql`asked.talent_id`,
    shiftId: sql`asked.shift_id`,
  });
  const asked = placementRows(applicants.map(({ row }) => row));
  const { rows } = await tx.execute<{ id: string; facts: ApplyFacts }>(
    sql`select asked.talent_id as id, ${facts} as facts from (${asked}) asked`,
  );
  const byPerson = new Map(rows.map(row => [row.id, row.facts]));
  return applicants.map(({ row, termsVersion }) => {
    const theirs = byPerson.get(row.talentId);
    return theirs
      ? whyNotApplyAsSeen(theirs, termsVersion, agency.timezone)
      : 'not_found';
  });
}

async function answerInOrder(
  roster: LockedRoster,
  applicants: readonly Applicant[],
): Promise<Answer[]> {
  const causes = await whyNotEach(roster, applicants);
  const taken = applicants.filter((_, at) => !causes[at]).map(({ row }) => row);
  const made = new Map<string, Application>();
  if (taken.length > 0) {
    const { rows } = await roster.tx.execute<{ record: Application }>(
      sql`${insertRows(applications, taken)} on conflict do nothing returning ${applicationJson} as record`,
    );
    const applied = rows.map(({ record }) => record);
    const { booked } = await bookPeople(roster, applied);
    [...applied, ...booked].forEach(each => made.set(each.talentId, each));
  }
  return applicants.map(({ row }, at) => {
    const record = made.get(row.talentId);
    // With no cause and no record, the id was taken already.
    if (causes[at] || !record) {
      return causes[at] ?? 'not_found';
    }
    return record.id === row.id ? record : 'already_applied';
  });
}

/**
 * Applies for a shift that is offered or auto-booked, and books at once. Someone who fails a check,
 * or just misses the last spot, stays an applicant. People who rush for one shift share a transaction.
 */
export function createApplyAndBook({
  db,
  admission,
}: Context): (applicant: Applicant) => Promise<Application> {
  const answerTogether = shareWrites(admission, (applicants: Applicant[]) => {
    // The roster needs only their agency and kind of caller, which they share.
    const { caller } = found(applicants);
    const placements = applicants.map(({ row }) => row);
    return db.transaction(tx =>
      changeRoster(tx, caller, placements, roster =>
        answerInOrder(roster, applicants),
      ),
    );
  });

  return async applicant => {
    const answer = await answerTogether(applicant.row.shiftId, applicant);
    if (typeof answer === 'string') {
      throw new Refusal(answer);
    }
    return answer;
  };
}
