import type {
  agencyEndpoints,
  BodyOf,
  endpoints,
  Profile,
} from '@callmark/contract';
import { and } from 'drizzle-orm';
import type { AgencyCaller, TalentCaller } from '../../platform/caller';
import { isAnyId } from '../../platform/db/any-id';
import { NOW } from '../../platform/db/columns';
import type { Database } from '../../platform/db/database';
import { updateRows } from '../../platform/db/insert-rows';
import { inScope } from '../../platform/db/scope';
import { lockRecord } from '../../platform/lists/records';
import { found, refuseIf, refuseIfChanged } from '../../platform/refusal';
import { endCodesOf } from '../accounts/codes';
import {
  type Delivery,
  followNewEmails,
  invite,
  type Invited,
} from '../accounts/invitations';
import { endSessionsOfAll, noteSessionsClosed } from '../accounts/sessions';
import { waitingInvitations } from '../accounts/tables';
import { cancelUpcomingApplications } from '../applications/cancel';
import { audit, type Change } from '../audit/audit';
import { calendarFeeds } from '../calendar/tables';
import { ssoGrants, ssoIdentities } from '../sso/tables';
import { refuseTaken, updateProfile } from '../talent/profiles';
import { profileJson, talentList } from '../talent/records';
import { talent } from '../talent/tables';

async function revokeAccess(tx: Database, talentIds: string[]): Promise<void> {
  await endCodesOf(tx, 'talent', talentIds);
  await endSessionsOfAll(tx, talentIds);
  for (const table of [
    ssoGrants,
    ssoIdentities,
    calendarFeeds,
    waitingInvitations,
  ]) {
    await tx.delete(table).where(isAnyId(table.talentId, talentIds));
  }
}

/** Refuses unless each is one of the agency's people, and has not been erased. */
async function readEditable(
  tx: Database,
  caller: AgencyCaller,
  ids: readonly string[],
): Promise<Profile[]> {
  const rows = await tx
    .select({ record: profileJson })
    .from(talent)
    .where(and(inScope(talent, caller), isAnyId(talent.id, ids)));
  const people = rows.map(({ record }) => record);
  refuseIf(people.length < ids.length ? 'not_found' : null);
  const hasErased = people.some(({ status }) => status === 'erased');
  refuseIf(hasErased ? 'talent_erased' : null);
  return people;
}

/** Starts afresh the accounts of people whom the caller has locked, deactivated ones included. It answers in the same order. */
export async function reinvitePeople(
  tx: Database,
  caller: AgencyCaller,
  ids: string[],
  delivery: Delivery,
): Promise<Invited<Profile>[]> {
  if (ids.length === 0) {
    return [];
  }
  const people = await readEditable(tx, caller, ids);
  const after = { status: 'invited' } as const;
  await revokeAccess(tx, ids);
  const rows = await tx
    .update(talent)
    .set({ ...after, passwordHash: null, updatedAt: NOW })
    .where(isAnyId(talent.id, ids))
    .returning({ record: profileJson })
    .catch(refuseTaken);
  await audit(
    tx,
    caller,
    people.map(before => ({
      action: 'talent.invited',
      recordId: before.id,
      talentId: before.id,
      before,
      after,
    })),
  );
  const byId = new Map(rows.map(({ record }) => [record.id, record]));
  const profiles = ids.flatMap(id => byId.get(id) ?? []);
  return invite(tx, 'talent', profiles, delivery);
}

export async function reinvite(
  tx: Database,
  caller: AgencyCaller,
  id: string,
  delivery: Delivery,
): Promise<Invited<Profile>> {
  const person = await lockRecord(tx, talentList, caller, id);
  return found(await reinvitePeople(tx, caller, [person.id], delivery));
}

type Changes = Omit<BodyOf<typeof agencyEndpoints.editTalent>, 'seen'>;

/** A new date of birth would otherwise be a way round the age check that leaves no trace. */
function birthDateTrail(
  before: Profile,
  { id, dateOfBirth }: Profile,
): Change[] {
  return before.dateOfBirth && before.dateOfBirth !== dateOfBirth
    ? [
        {
          action: 'talent.birth_date_changed',
          recordId: id,
          talentId: id,
          after: {},
        },
      ]
    : [];
}

/** An invitation that went to a mistyped address is ended, and mailed to the right one. */
async function followEdits(
  tx: Database,
  caller: AgencyCaller,
  edits: readonly { before: Profile; after: Profile }[],
  delivery: Delivery,
): Promise<void> {
  const trail: Change[] = [];
  const readdressed: Profile[] = [];
  for (const { before, after } of edits) {
    const about = { recordId: after.id, talentId: after.id };
    const { weeklyHoursLimit } = after;
    // Raising the limit would otherwise be a way round an audited override.
    if (weeklyHoursLimit !== before.weeklyHoursLimit) {
      trail.push({
        ...about,
        action: 'talent.edited',
        before,
        after: { weeklyHoursLimit },
      });
    }
    trail.push(...birthDateTrail(before, after));
    if (after.email !== before.email) {
      readdressed.push(after);
      trail.push({ ...about, action: 'talent.email_changed', after: {} });
    }
  }
  await followNewEmails(tx, 'talent', readdressed, delivery);
  await audit(tx, caller, trail);
}

export async function editOwnProfile(
  tx: Database,
  caller: TalentCaller,
  changes: BodyOf<typeof endpoints.editProfile>,
): Promise<Profile> {
  const before = await lockRecord(tx, talentList, caller, caller.talentId);
  const after = await updateProfile(tx, caller.talentId, changes);
  await audit(tx, caller, birthDateTrail(before, after));
  return after;
}

export async function editPerson(
  tx: Database,
  caller: AgencyCaller,
  id: string,
  { seen, ...changes }: Changes & { seen?: string },
  delivery: Delivery,
): Promise<Profile> {
  const before = await lockRecord(tx, talentList, caller, id);
  refuseIfChanged(before, seen);
  const after = await updateProfile(tx, id, changes);
  await followEdits(tx, caller, [{ before, after }], delivery);
  return after;
}

/** The same for many people, whom the caller has locked, in one statement. */
export async function editPeople(
  tx: Database,
  caller: AgencyCaller,
  wanted: readonly { id: string; changes: Changes }[],
  delivery: Delivery,
): Promise<void> {
  if (wanted.length === 0) {
    return;
  }
  const changesOf = new Map(wanted.map(({ id, changes }) => [id, changes]));
  const people = await readEditable(
    tx,
    caller,
    wanted.map(({ id }) => id),
  );
  const edits = people.map(before => {
    const changes = changesOf.get(before.id);
    const languageChosen = before.languageChosen || Boolean(changes?.language);
    return { before, after: { ...before, ...changes, languageChosen } };
  });
  // Each row needs a value for every field that any of them changes.
  const fields = new Set([
    'languageChosen',
    ...wanted.flatMap(({ changes }) => Object.keys(changes)),
  ]);
  const update = updateRows(
    talent,
    edits.map(({ after }) => ({
      ...Object.fromEntries(
        Object.entries(after).filter(([field]) => fields.has(field)),
      ),
      id: after.id,
    })),
  );
  await tx.execute(update).catch(refuseTaken);
  await followEdits(tx, caller, edits, delivery);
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
  await revokeAccess(tx, [id]);
  const profile = await updateProfile(tx, id, after);
  await cancelUpcomingApplications(tx, caller, id);
  await audit(tx, caller, [
    { action: 'talent.deactivated', recordId: id, talentId: id, before, after },
  ]);
  return profile;
}
