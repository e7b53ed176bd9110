import type { agencyEndpoints, BodyOf, Profile } from '@callmark/contract';
import { eq } from 'drizzle-orm';
import { endCodesOf } from '../accounts/codes';
import { endSessionsOf } from '../accounts/sessions';
import { cancelUpcomingApplications } from '../applications/cancel';
import { audit } from '../audit/audit';
import { calendarFeeds } from '../calendar/tables';
import type { Database } from '../db/database';
import type { AgencyCaller } from '../http/caller';
import { found } from '../http/refusal';
import { ssoGrants, ssoIdentities } from '../sso/tables';
import { type Delivery, invite, type InvitedProfile } from './invitations';
import { lockProfile, updateProfile } from './profiles';

async function endEveryWayIn(tx: Database, talentId: string): Promise<void> {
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
  await lockProfile(tx, caller, id);
  const profile = await updateProfile(tx, id, {
    status: 'invited',
    passwordHash: null,
  });
  await endEveryWayIn(tx, id);
  return found(await invite(tx, [profile], delivery));
}

/** An invitation that went to a mistyped address is ended, and mailed to the right one. */
export async function editPerson(
  tx: Database,
  caller: AgencyCaller,
  id: string,
  changes: BodyOf<typeof agencyEndpoints.editTalent>,
  delivery: Delivery,
): Promise<Profile> {
  const before = await lockProfile(tx, caller, id);
  const profile = await updateProfile(tx, id, changes);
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
  const before = await lockProfile(tx, caller, id);
  if (before.status === 'deactivated' || before.status === 'erased') {
    return before;
  }
  const after = { status: 'deactivated' } as const;
  const profile = await updateProfile(tx, id, after);
  await endEveryWayIn(tx, id);
  await cancelUpcomingApplications(tx, caller.agency, id);
  await audit(tx, { agencyId: caller.agency.id, actor: 'agency' }, [
    { action: 'talent.deactivated', recordId: id, talentId: id, before, after },
  ]);
  return profile;
}
