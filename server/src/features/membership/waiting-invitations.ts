import type { InvitationCode, Profile } from '@callmark/contract';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import { batchesOf } from '../../platform/db/batches';
import type { Database } from '../../platform/db/database';
import { inScope } from '../../platform/db/scope';
import type { Delivery, Invited } from '../accounts/invitations';
import { waitingInvitations as waiting } from '../accounts/tables';
import { talent } from '../talent/tables';
import { inviteMany } from './invite-many';

const PEOPLE_AT_ONCE = 250;

function isOwn(caller: AgencyCaller): SQL {
  const person = and(
    eq(talent.id, waiting.talentId),
    inScope(talent, caller),
    eq(talent.status, 'invited'),
  );
  return sql`exists (select from ${talent} where ${person})`;
}

export function countWaiting(
  db: Database,
  caller: AgencyCaller,
): Promise<number> {
  return db.$count(waiting, isOwn(caller));
}

/** The codes that the agency must hand on: none when they are mailed. */
export function codesOf(
  people: readonly Invited<Omit<InvitationCode, 'inviteCode'>>[],
): InvitationCode[] {
  return people.flatMap(({ firstName, lastName, email, phone, inviteCode }) =>
    inviteCode ? [{ firstName, lastName, email, phone, inviteCode }] : [],
  );
}

/** Invites everyone whose invitation was left for later. Of two calls at once, the second finds nobody. */
export async function inviteWaiting(
  tx: Database,
  caller: AgencyCaller,
  delivery: Delivery,
): Promise<{ invited: number; invitations: InvitationCode[] }> {
  const rows = await tx.delete(waiting).where(isOwn(caller)).returning();
  const ids = rows.map(({ talentId }) => talentId).sort();
  const people: Invited<Profile>[] = [];
  for (const batch of batchesOf(ids, PEOPLE_AT_ONCE)) {
    people.push(...(await inviteMany(tx, caller, batch, delivery)).items);
  }
  return { invited: people.length, invitations: codesOf(people) };
}
