import { randomUUID } from 'node:crypto';
import type { InvitationCode, NewTalent, Profile } from '@callmark/contract';
import { and, desc, eq, or } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import { batchesOf } from '../../platform/db/batches';
import { createOnce } from '../../platform/db/create-once';
import type { Database } from '../../platform/db/database';
import { insertRows } from '../../platform/db/insert-rows';
import { inScope } from '../../platform/db/scope';
import { found, refuseIf } from '../../platform/refusal';
import { hasEmail } from '../accounts/accounts';
import {
  type Delivery,
  invite,
  type Invited,
  repeatInvitation,
} from '../accounts/invitations';
import { refuseTaken, updateProfile } from '../talent/profiles';
import { hasAccess, profileJson } from '../talent/records';
import { talent } from '../talent/tables';
import { reinvite } from './access';
import { codesOf } from './waiting-invitations';

/** `insertRows` would store null for a field that only some of its rows have. */
const BLANK = {
  phone: '',
  addressLine: '',
  postcode: '',
  bankLast4: '',
  language: 'en',
  roles: [],
  newShiftAlerts: true,
} satisfies Partial<NewTalent>;

function rowOf(
  person: NewTalent,
  agencyId: string,
): typeof talent.$inferInsert {
  return { agencyId, languageChosen: person.language !== undefined, ...person };
}

/** Adds and invites any number of people, or refuses if an email or a payroll reference is taken. */
export async function addPeople(
  tx: Database,
  agencyId: string,
  people: readonly NewTalent[],
  delivery: Delivery,
): Promise<InvitationCode[]> {
  const rows = people.map(person => ({
    id: person.id ?? randomUUID(),
    ...BLANK,
    ...rowOf(person, agencyId),
    status: 'invited' as const,
  }));
  for (const batch of batchesOf(rows)) {
    await tx.execute(insertRows(talent, batch)).catch(refuseTaken);
  }
  return codesOf(await invite(tx, 'talent', rows, delivery));
}

/** Whoever has this email at the agency, or else had it last. */
async function lockHolderOf(
  tx: Database,
  caller: AgencyCaller,
  email: string,
): Promise<typeof talent.$inferSelect | undefined> {
  const [holder] = await tx
    .select()
    .from(talent)
    .where(and(inScope(talent, caller), hasEmail('talent', email)))
    .orderBy(desc(hasAccess), desc(talent.createdAt))
    .limit(1)
    .for('no key update');
  return holder;
}

/** A leaver who is taken on again is the same person, with their history and any details that are not given anew. */
export function addPerson(
  db: Database,
  caller: AgencyCaller,
  person: NewTalent,
  delivery: Delivery,
): Promise<Invited<Profile>> {
  const { id, ...details } = person;

  function madeWith(
    tx: Database,
    sentId: string,
  ): Promise<{ record: Profile }[]> {
    const rehired = and(
      hasEmail('talent', person.email),
      eq(talent.rehireId, sentId),
    );
    return tx
      .select({ record: profileJson })
      .from(talent)
      .where(and(inScope(talent, caller), or(eq(talent.id, sentId), rehired)));
  }

  async function add(tx: Database): Promise<Invited<Profile>> {
    const holder = await lockHolderOf(tx, caller, person.email);
    if (holder) {
      const isRepeat = id && (await madeWith(tx, id)).length > 0;
      refuseIf(
        isRepeat || holder.status !== 'deactivated' ? 'email_taken' : null,
      );
      await updateProfile(tx, holder.id, { ...details, rehireId: id });
      return reinvite(tx, caller, holder.id, delivery);
    }
    const rows = await tx
      .insert(talent)
      .values(rowOf(person, caller.agency.id))
      .returning({ record: profileJson })
      .catch(refuseTaken);
    return found(await invite(tx, 'talent', [found(rows).record], delivery));
  }

  async function findAgain(
    sentId: string,
  ): Promise<{ record: Invited<Profile> }[]> {
    const [stored] = await madeWith(db, sentId);
    return stored
      ? [
          {
            record: await repeatInvitation(
              db,
              'talent',
              stored.record,
              delivery,
            ),
          },
        ]
      : [];
  }

  return createOnce(id, () => db.transaction(add), findAgain);
}
