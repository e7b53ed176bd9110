import { DAY_MS, toIso } from '@callmark/contract';
import type { AgencyClient } from '@callmark/contract/client';
import { availability } from '../../../server/src/features/availability/tables';
import { qualificationChecks } from '../../../server/src/features/qualifications/tables';
import { talent } from '../../../server/src/features/talent/tables';
import type { Database } from '../../../server/src/platform/db/database';
import { insertRows } from '../../../server/src/platform/db/insert-rows';
import { inDays } from '../actors';
import type { Role } from '../jobs';
import { qualificationId, type SampleQualification } from '../qualifications';
import { inTurn, PROFILES } from './profiles';

type Slots = [weekdays: number[], start: string, end: string][];

const WEEKS: Slots[] = [
  [[[0, 1, 2, 3, 4, 5, 6], '00:00', '24:00']],
  [
    [[1, 2, 3, 4, 5], '16:00', '24:00'],
    [[6, 0], '07:00', '24:00'],
  ],
  [],
  [[[1, 2, 3, 4, 5], '06:00', '18:00']],
  [[[3, 4, 5, 6, 0], '10:00', '24:00']],
];

/** With no roles, everybody holds it. */
const HOLDERS: [SampleQualification, Role[] | null][] = [
  ['rightToWork', null],
  ['security', ['Security']],
  ['firstAid', ['First aider']],
  ['foodHygiene', ['Barista', 'Kitchen porter']],
];

const DAYS_LEFT = [420, 24, 760, 190, 55, 980, 17, 300, 610, 85];
/** By place in the list, those whose checks have run out. */
const LAPSED = [97, 98, 104];

/** Adds the crew in bulk, which the API has no call for. They share one password's hash. */
export async function hireCrew(
  db: Database,
  owner: AgencyClient,
  agencyId: string,
  passwordHash: string,
): Promise<void> {
  const people = PROFILES.map((profile, index) => ({
    ...profile,
    id: crypto.randomUUID(),
    agencyId,
    createdAt: toIso(
      Date.now() -
        DAY_MS *
          (profile.status === 'invited' ? 1 + (index % 4) : 720 - 5 * index),
    ),
    passwordHash: profile.status === 'invited' ? null : passwordHash,
  }));
  await db.insert(talent).values(people);
  const joined = people.filter(({ status }) => status !== 'invited');

  const slots = joined.flatMap(({ id: talentId }, index) =>
    inTurn(WEEKS, index).flatMap(([weekdays, start, end]) =>
      weekdays.map(weekday => ({ agencyId, talentId, weekday, start, end })),
    ),
  );
  await db.execute(insertRows(availability, slots));

  for (const [which, wanted] of HOLDERS) {
    const check = {
      agencyId,
      qualificationId: await qualificationId(owner, which),
    };
    const checks = joined.flatMap(({ id, roles, weeklyHoursLimit }, index) => {
      const days = LAPSED.includes(index)
        ? index - 110
        : inTurn(DAYS_LEFT, index) + (index % 7);
      // A right to work runs out only for those on a student visa.
      const expiresOn = wanted || weeklyHoursLimit ? inDays(days) : null;
      return !wanted || wanted.some(role => roles?.includes(role))
        ? [{ ...check, talentId: id, expiresOn }]
        : [];
    });
    await db.execute(insertRows(qualificationChecks, checks));
  }
}
