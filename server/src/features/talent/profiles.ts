import type { Agency, Profile } from '@callmark/contract';
import { and, eq, ne } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { NOW } from '../../platform/db/columns';
import type { Database } from '../../platform/db/database';
import { brokenConstraint } from '../../platform/db/errors';
import { found, Refusal } from '../../platform/refusal';
import { agencyJson } from '../agencies/records';
import { agencies } from '../agencies/tables';
import { profileJson } from './records';
import { talent } from './tables';

export async function readAccount(
  db: Database,
  id: string,
): Promise<{ agency: Agency; profile: Profile }> {
  return found(
    await db
      .select({ agency: agencyJson, profile: profileJson })
      .from(talent)
      .innerJoin(agencies, eq(agencies.id, talent.agencyId))
      .where(eq(talent.id, id)),
  );
}

/** Words a failed write of a profile, if it repeated somebody's email or payroll reference. */
export function refuseTaken(error: unknown): never {
  switch (brokenConstraint(error)) {
    case 'talent_one_email':
      throw new Refusal('email_taken');
    case 'talent_one_payroll_ref':
      throw new Refusal('payroll_ref_taken', {
        faults: { payrollRef: 'taken' },
      });
    default:
      throw error;
  }
}

/** Nothing can be written back into an erased profile. */
export async function updateProfile(
  db: Database,
  id: string,
  changes: PgUpdateSetSource<typeof talent>,
): Promise<Profile> {
  const [updated] = await db
    .update(talent)
    .set({
      ...(changes.language && { languageChosen: true }),
      ...changes,
      updatedAt: NOW,
    })
    .where(and(eq(talent.id, id), ne(talent.status, 'erased')))
    .returning({ record: profileJson })
    .catch(refuseTaken);
  if (!updated) {
    throw new Refusal('talent_erased');
  }
  return updated.record;
}
