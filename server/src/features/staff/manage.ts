import type {
  agencyEndpoints,
  BodyOf,
  NewStaff,
  Staff,
  StaffAccount,
  staffEndpoints,
} from '@callmark/contract';
import { eq } from 'drizzle-orm';
import type { AgencyCaller, StaffCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { lockRecord, readRecord } from '../../platform/lists/records';
import { found, refuseIfChanged } from '../../platform/refusal';
import { endCodesOf } from '../accounts/codes';
import {
  type Delivery,
  followNewEmails,
  invite,
  type Invited,
  repeatInvitation,
} from '../accounts/invitations';
import { audit } from '../audit/audit';
import { deleteAuthenticator } from './authenticator';
import {
  eventsFor,
  lockStaff,
  refuseIfEmailTaken,
  refuseIfLastOwner,
} from './checks';
import { readStaffAccount, staffJson, staffList, updateStaff } from './records';
import { endStaffSessionsOf } from './sessions';
import { staff } from './tables';

function auditStaff(
  tx: Database,
  caller: AgencyCaller,
  verb: 'added' | 'edited' | 'invited' | 'deactivated',
  before: Staff | undefined,
  { id, name, email, role, eventIds, status, hasAuthenticator }: Staff,
): Promise<void> {
  const after = { name, email, role, eventIds, status, hasAuthenticator };
  return audit(tx, caller, [
    { action: `staff.${verb}`, recordId: id, before, after },
  ]);
}

function withStaffMember<Result>(
  db: Database,
  caller: AgencyCaller,
  id: string,
  work: (tx: Database, member: Staff) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async tx => {
    await lockStaff(tx, caller);
    return work(tx, await lockRecord(tx, staffList, caller, id));
  });
}

async function revokeAccess(tx: Database, id: string): Promise<void> {
  await endCodesOf(tx, 'staff', [id]);
  await endStaffSessionsOf(tx, id);
  await deleteAuthenticator(tx, id);
}

export function addStaff(
  db: Database,
  caller: AgencyCaller,
  fields: NewStaff,
  delivery: Delivery,
): Promise<Invited<Staff>> {
  return db.transaction(async tx => {
    await lockStaff(tx, caller);
    if (fields.id && (await tx.$count(staff, eq(staff.id, fields.id)))) {
      const stored = await readRecord(tx, staffList, caller, fields.id);
      return repeatInvitation(tx, 'staff', stored, delivery);
    }
    await refuseIfEmailTaken(tx, caller, fields.email);
    const eventIds = await eventsFor(tx, caller, fields.role, fields.eventIds);
    const { record } = found(
      await tx
        .insert(staff)
        .values({ ...fields, eventIds, agencyId: caller.agency.id })
        .returning({ record: staffJson }),
    );
    await auditStaff(tx, caller, 'added', undefined, record);
    return found(await invite(tx, 'staff', [record], delivery));
  });
}

export function editStaff(
  db: Database,
  caller: AgencyCaller,
  id: string,
  { seen, ...changes }: BodyOf<typeof agencyEndpoints.editStaff>,
  delivery: Delivery,
): Promise<Staff> {
  return withStaffMember(db, caller, id, async (tx, before) => {
    refuseIfChanged(before, seen);
    const { role, email, eventIds } = { ...before, ...changes };
    if (role !== before.role) {
      await refuseIfLastOwner(tx, before);
    }
    await refuseIfEmailTaken(tx, caller, email, id);
    const after = await updateStaff(tx, id, {
      ...changes,
      eventIds: await eventsFor(tx, caller, role, eventIds),
    });
    if (after.email !== before.email) {
      await followNewEmails(tx, 'staff', [after], delivery);
    }
    await auditStaff(tx, caller, 'edited', before, after);
    return after;
  });
}

/** The audit trail shows a person's present name, so it also records a new one. */
export function editOwnDetails(
  db: Database,
  caller: StaffCaller,
  changes: BodyOf<typeof staffEndpoints.editMe>,
): Promise<StaffAccount> {
  return db.transaction(async tx => {
    const account = await readStaffAccount(tx, caller.staffId);
    const after = await updateStaff(tx, caller.staffId, changes);
    if (after.name !== account.staff.name) {
      await auditStaff(tx, caller, 'edited', account.staff, after);
    }
    return { ...account, staff: after };
  });
}

/** Starts an account afresh, a deactivated one included. */
export function reinviteStaff(
  db: Database,
  caller: AgencyCaller,
  id: string,
  delivery: Delivery,
): Promise<Invited<Staff>> {
  return withStaffMember(db, caller, id, async (tx, before) => {
    await revokeAccess(tx, id);
    const after = await updateStaff(tx, id, {
      status: 'invited',
      passwordHash: null,
    });
    await auditStaff(tx, caller, 'invited', before, after);
    return found(await invite(tx, 'staff', [after], delivery));
  });
}

/** The password stays, so that signing in with it can say that the account is closed. */
export function deactivateStaff(
  db: Database,
  caller: AgencyCaller,
  id: string,
): Promise<Staff> {
  return withStaffMember(db, caller, id, async (tx, before) => {
    if (before.status === 'deactivated') {
      return before;
    }
    await refuseIfLastOwner(tx, before);
    await revokeAccess(tx, id);
    const after = await updateStaff(tx, id, { status: 'deactivated' });
    await auditStaff(tx, caller, 'deactivated', before, after);
    return after;
  });
}
