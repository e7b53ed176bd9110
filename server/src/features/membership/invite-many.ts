import type { Cause, Profile } from '@callmark/contract';
import { and } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import { isAnyId } from '../../platform/db/any-id';
import type { Database } from '../../platform/db/database';
import { inScope } from '../../platform/db/scope';
import type { BulkOutcome } from '../../platform/http/bulk';
import { type Delivery, invite, type Invited } from '../accounts/invitations';
import { audit } from '../audit/audit';
import { lockPeople } from '../talent/lock';
import { profileJson } from '../talent/records';
import { talent } from '../talent/tables';

const WHY_NOT: Record<Profile['status'], Cause | null> = {
  invited: null,
  active: 'already_joined',
  deactivated: 'talent_inactive',
  erased: 'talent_erased',
};

/** Gives a new code to each of these people who has yet to accept an invitation. */
export async function inviteMany(
  tx: Database,
  caller: AgencyCaller,
  ids: string[],
  delivery: Delivery,
): Promise<BulkOutcome<Invited<Profile>>> {
  await lockPeople(tx, caller.agency.id, ids);
  const rows = await tx
    .select({ record: profileJson })
    .from(talent)
    .where(and(inScope(talent, caller), isAnyId(talent.id, ids)))
    .orderBy(talent.searchText);
  const people = new Map(rows.map(({ record }) => [record.id, record]));
  const waiting = [...people.values()].filter(({ status }) => !WHY_NOT[status]);

  await audit(
    tx,
    caller,
    waiting.map(({ id }) => ({
      action: 'talent.invited',
      recordId: id,
      talentId: id,
      after: {},
    })),
  );
  return {
    items: await invite(tx, 'talent', waiting, delivery),
    skipped: ids.flatMap(id => {
      const person = people.get(id);
      const cause = person ? WHY_NOT[person.status] : 'not_found';
      return cause ? [{ id, cause }] : [];
    }),
  };
}
