import type { Staff } from '@callmark/contract';
import { and, eq, inArray, ne } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { inScope } from '../../platform/db/scope';
import { Refusal, refuseField, refuseIf } from '../../platform/refusal';
import { hasEmail } from '../accounts/accounts';
import { agencies } from '../agencies/tables';
import { events } from '../events/tables';
import { staff } from './tables';

/** Makes changes to an agency's staff take turns, so that the checks below hold under concurrent calls. */
export async function lockStaff(
  tx: Database,
  { agency }: AgencyCaller,
): Promise<void> {
  await tx
    .select({ id: agencies.id })
    .from(agencies)
    .where(eq(agencies.id, agency.id))
    .for('no key update');
}

/** Call it before someone stops being an owner. An owner who has yet to accept is no successor to one who has. */
export async function refuseIfLastOwner(
  tx: Database,
  { id, agencyId, role, status }: Staff,
): Promise<void> {
  if (role !== 'owner' || status === 'deactivated') {
    return;
  }
  const successors = await tx.$count(
    staff,
    and(
      eq(staff.agencyId, agencyId),
      ne(staff.id, id),
      eq(staff.role, 'owner'),
      inArray(staff.status, ['active', status]),
    ),
  );
  refuseIf(successors === 0 ? 'last_owner' : null);
}

export async function refuseIfEmailTaken(
  tx: Database,
  caller: AgencyCaller,
  email: string,
  ownId?: string,
): Promise<void> {
  const [holder] = await tx
    .select({ id: staff.id, status: staff.status })
    .from(staff)
    .where(and(inScope(staff, caller), hasEmail('staff', email)));
  if (holder && holder.id !== ownId) {
    throw new Refusal(
      holder.status === 'deactivated' ? 'email_of_former_staff' : 'email_taken',
    );
  }
}

/** The events to store: a supervisor's, which must be the agency's own, and none for any other role. */
export async function eventsFor(
  tx: Database,
  caller: AgencyCaller,
  role: Staff['role'],
  eventIds: string[] = [],
): Promise<string[]> {
  const known = await tx.$count(
    events,
    and(inScope(events, caller), inArray(events.id, eventIds)),
  );
  refuseField('eventIds', known < eventIds.length ? 'unknown_record' : null);
  return role === 'supervisor' ? eventIds : [];
}
