import { type Agency, STAFF_ROLES, type StaffRole } from '@callmark/contract';
import {
  type AgencyClient,
  agencyClient,
  type TalentClient,
  talentClient,
} from '@callmark/contract/client';
import { hash } from '@node-rs/argon2';
import { and, eq, inArray } from 'drizzle-orm';
import { startSession } from '../../../server/src/features/accounts/sessions';
import { agencies } from '../../../server/src/features/agencies/tables';
import { deleteAuthenticator } from '../../../server/src/features/staff/authenticator';
import { startStaffSession } from '../../../server/src/features/staff/sessions';
import { staff } from '../../../server/src/features/staff/tables';
import { talent } from '../../../server/src/features/talent/tables';
import type { StaffCaller } from '../../../server/src/platform/caller';
import type { Context } from '../../../server/src/platform/context';
import { found } from '../../../server/src/platform/refusal';
import { inDays } from '../actors';
import { asIfOn } from '../backdate';
import { PASSWORD, STAFF } from '../people';
import { hireCrew } from './hire';
import { PROFILES } from './profiles';

export type Member = typeof talent.$inferSelect;

/** The agency's API as one staff member, so that the audit trail has their name. */
type Desk = AgencyClient & { caller: StaffCaller };

/** The sample's staff, and the active crew whom they book. */
export interface Office extends Record<StaffRole, Desk> {
  context: Context;
  crew: Member[];
}

async function signIn(context: Context, staffId: string): Promise<Desk> {
  const url = context.settings.PUBLIC_URL;
  const { token } = await startStaffSession(context.db, staffId);
  const headers = { cookie: `callmark_staff=${token}`, origin: url };
  const calls = Object.entries(agencyClient(url, '')).map(([name, call]) => [
    name,
    (request: object) => call({ ...request, headers } as never),
  ]);
  const caller = await context.authenticate.staff(token);
  return { ...Object.fromEntries(calls), caller };
}

/** Adds a login for each role or, if somebody has changed it, puts it back as it was. */
async function signStaffIn(
  context: Context,
  agencyId: Agency['id'],
  passwordHash: string,
): Promise<Record<StaffRole, Desk>> {
  const { db } = context;
  await db
    .update(agencies)
    .set({ requireAuthenticator: false })
    .where(eq(agencies.id, agencyId));
  const desks = STAFF_ROLES.map(async role => {
    const { name, email } = STAFF[role];
    const set = { role, passwordHash, status: 'active' as const };
    const { id } = found(
      await db
        .insert(staff)
        .values({ agencyId, name, email, ...set })
        .onConflictDoUpdate({ target: [staff.email, staff.agencyId], set })
        .returning(),
    );
    await deleteAuthenticator(db, id);
    return [role, await signIn(context, id)];
  });
  return Object.fromEntries(await Promise.all(desks));
}

/** Signs the staff in and, the first time, takes on the crew. */
export async function openOffice(
  context: Context,
  agencyId: Agency['id'],
): Promise<Office> {
  const { db } = context;
  const passwordHash = await hash(PASSWORD);
  const desks = await signStaffIn(context, agencyId, passwordHash);
  const isCrew = inArray(
    talent.email,
    PROFILES.map(({ email }) => email),
  );
  if (!(await db.$count(talent, isCrew))) {
    await asIfOn(db, inDays(-170), () =>
      hireCrew(db, desks.owner, agencyId, passwordHash),
    );
  }
  const crew = await db
    .select()
    .from(talent)
    .where(and(isCrew, eq(talent.status, 'active')))
    .orderBy(talent.payrollRef);
  return { ...desks, context, crew };
}

/** The app's API as one of the crew. */
export async function phoneOf(
  { context }: Office,
  talentId: string,
): Promise<TalentClient> {
  const { accessToken } = await startSession(context.db, talentId);
  return talentClient(context.settings.PUBLIC_URL, accessToken);
}
