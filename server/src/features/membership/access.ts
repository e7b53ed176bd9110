import type { agencyEndpoints, BodyOf, Profile } from '@callmark/contract';
import { eq } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { lockRecord } from '../../platform/lists/records';
import { found, refuseIfChanged } from '../../platform/refusal';
import { endCodesOf } from '../accounts/codes';
import { endSessionsOf } from '../accounts/sessions';
import { cancelUpcomingApplications } from '../applications/cancel';
import { audit } from '../audit/audit';
import { calendarFeeds } from '../calendar/tables';
import { ssoGrants, ssoIdentities } from '../sso/tables';
import { updateProfile } from '../talent/profiles';
import { talentList } from '../talent/records';
import { type Delivery, invite, type InvitedProfile } from './invitations';

async function revokeAccess(tx: Database, talentId: string): Promise<void> {
  await endCodesOf(tx, talentId);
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
): Promise<InvitedProfile> {
  await lockRecord(tx, talentList, caller, id);
  const profile = await updateProfile(tx, id, {
    status: 'invited',
    passwordHash: null,
  });
  await revokeAccess(tx, id);
  return found(await invite(tx, [profile], delivery));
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
    await endCodesOf(tx, id);
    if (profile.status === 'invited' && delivery === 'by_mail') {
      await invite(tx, [profile], delivery);
    }
  }
  return profile;
}

/** The password stays, so that signing in with it can say "not invited". */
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
  const profile = await updateProfile(tx, id, after);
  await revokeAccess(tx, id);
  await cancelUpcomingApplications(tx, caller, id);
  await audit(tx, caller, [
    { action: 'talent.deactivated', recordId: id, talentId: id, before, after },
  ]);
  return profile;
}
