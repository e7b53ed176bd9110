import type { agencyEndpoints, BodyOf, Profile } from '@callmark/contract';
import { eq } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { lockRecord } from '../../platform/lists/records';
import { found, refuseIfChanged } from '../../platform/refusal';
import { endCodesOf } from '../accounts/codes';
import {
  type Delivery,
  followNewEmail,
  invite,
  type Invited,
} from '../accounts/invitations';
import { endSessionsOf, noteSessionsClosed } from '../accounts/sessions';
import { cancelUpcomingApplications } from '../applications/cancel';
import { audit } from '../audit/audit';
import { calendarFeeds } from '../calendar/tables';
import { ssoGrants, ssoIdentities } from '../sso/tables';
import { updateProfile } from '../talent/profiles';
import { talentList } from '../talent/records';

async function revokeAccess(tx: Database, talentId: string): Promise<void> {
  await endCodesOf(tx, 'talent', talentId);
  await endSessionsOf(tx, talentId);
  for (const table of [ssoGrants, ssoIdentities, calendarFeeds]) {
    await tx.delete(table).where(eq(table.talentId, talentId));
  }
}

/** Starts an account afresh, a deactivated one included. */
export async function reinvite(
  tx: Database,
  caller: AgencyCaller,
  id: string,
  delivery: Delivery,
): Promise<Invited<Profile>> {
  const before = await lockRecord(tx, talentList, caller, id);
  const after = { status: 'invited' } as const;
  await revokeAccess(tx, id);
  const profile = await updateProfile(tx, id, { ...after, passwordHash: null });
  await audit(tx, caller, [
    { action: 'talent.invited', recordId: id, talentId: id, before, after },
  ]);
  return found(await invite(tx, 'talent', [profile], delivery));
}

/** An invitation that went to a mistyped address is ended, and mailed to the right one. */
export async function editPerson(
  tx: Database,
  caller: AgencyCaller,
  id: string,
  { seen, ...changes }: BodyOf<typeof agencyEndpoints.editTalent>,
  delivery: Delivery,
): Promise<Profile> {
  const before = await lockRecord(tx, talentList, caller, id);
  refuseIfChanged(before, seen);
  const profile = await updateProfile(tx, id, changes);
  const { weeklyHoursLimit } = profile;
  // Raising the limit would otherwise be a way round an audited override.
  if (weeklyHoursLimit !== before.weeklyHoursLimit) {
    const after = { weeklyHoursLimit };
    await audit(tx, caller, [
      { action: 'talent.edited', recordId: id, talentId: id, before, after },
    ]);
  }
  if (profile.email !== before.email) {
    await followNewEmail(tx, 'talent', profile, delivery);
    await audit(tx, caller, [
      { action: 'talent.email_changed', recordId: id, talentId: id, after: {} },
    ]);
  }
  return profile;
}

/** The password stays, so that signing in with it can say that the account is closed. */
export async function deactivate(
  tx: Database,
  caller: AgencyCaller,
  id: string,
): Promise<Profile> {
  const before = await lockRecord(tx, talentList, caller, id);
  if (before.status === 'deactivated' || before.status === 'erased') {
    return before;
  }
  const after = { status: 'deactivated' } as const;
  await noteSessionsClosed(tx, id);
  await revokeAccess(tx, id);
  const profile = await updateProfile(tx, id, after);
  await cancelUpcomingApplications(tx, caller, id);
  await audit(tx, caller, [
    { action: 'talent.deactivated', recordId: id, talentId: id, before, after },
  ]);
  return profile;
}
