import type { Agency, Profile } from '@callmark/contract';
import { and, eq, ne } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { agencyJson } from '../agencies/records';
import { agencies } from '../agencies/tables';
import { NOW } from '../db/columns';
import type { Database } from '../db/database';
import { brokenConstraint } from '../db/errors';
import type { AgencyCaller } from '../http/caller';
import { found, Refusal } from '../http/refusal';
import { scopedRow } from './ownership';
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

export function findProfile(
  db: Database,
  caller: AgencyCaller,
  id: string,
): Promise<{ record: Profile }[]> {
  return db
    .select({ record: profileJson })
    .from(talent)
    .where(scopedRow(talent, caller, id));
}

/** Holds one of the caller's people still until the transaction ends. */
export async function lockProfile(
  tx: Database,
  caller: AgencyCaller,
  id: string,
): Promise<Profile> {
  const rows = await tx
    .select({ record: profileJson })
    .from(talent)
    .where(scopedRow(talent, caller, id))
    .for('no key update');
  return found(rows).record;
}

/** Nothing can be written back into an erased profile. */
export async function updateProfile(
  db: Database,
  id: string,
  changes: PgUpdateSetSource<typeof talent>,
): Promise<Profile> {
  const [updated] = await db
    .update(talent)
    .set({ ...changes, updatedAt: NOW })
    .where(and(eq(talent.id, id), ne(talent.status, 'erased')))
    .returning({ record: profileJson })
    .catch((error: unknown) => {
      throw brokenConstraint(error) === 'talent_one_email'
        ? new Refusal('email_taken')
        : error;
    });
  if (!updated) {
    throw new Refusal('talent_erased');
  }
  return updated.record;
}
