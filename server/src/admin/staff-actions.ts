import {
  codeRequestSchema,
  newStaffSchema,
  type Staff,
} from '@callmark/contract';
import { and } from 'drizzle-orm';
import { hasEmail } from '../features/accounts/accounts';
import type { Delivery, Invited } from '../features/accounts/invitations';
import { addStaff, reinviteStaff } from '../features/staff/manage';
import { staff } from '../features/staff/tables';
import type { AgencyCaller } from '../platform/caller';
import type { Database } from '../platform/db/database';
import { inScope } from '../platform/db/scope';
import { Refusal } from '../platform/refusal';
import { SettingsError } from '../platform/settings';
import { type AgencyOption, readOptions } from './options';
import { namedAgency, run } from './run';

type Invite = (
  db: Database,
  caller: AgencyCaller,
  options: unknown,
  delivery: Delivery,
) => Promise<Invited<Staff>>;

const inviteNew: Invite = async (db, caller, options, delivery) => {
  const fields = readOptions(newStaffSchema, options);
  try {
    return await addStaff(db, caller, fields, delivery);
  } catch (error) {
    throw error instanceof Refusal
      ? new SettingsError(
          `--email: This agency's staff already include ${fields.email}. "staff invite" gives them a new invitation.`,
        )
      : error;
  }
};

const inviteAgain: Invite = async (db, caller, options, delivery) => {
  const { email } = readOptions(codeRequestSchema, options);
  const [member] = await db
    .select({ id: staff.id })
    .from(staff)
    .where(and(inScope(staff, caller), hasEmail('staff', email)));
  if (!member) {
    throw new SettingsError(
      `--email: This agency's staff do not include ${email}. "staff add" adds them.`,
    );
  }
  return reinviteStaff(db, caller, member.id, delivery);
};

function actionOf(invite: Invite): (options: AgencyOption) => Promise<void> {
  return options =>
    run(async (db, { SMTP_URL }) => {
      const agency = await namedAgency(db, options);
      const { inviteCode, ...member } = await invite(
        db,
        { kind: 'admin', agency },
        options,
        SMTP_URL ? 'by_mail' : 'by_hand',
      );
      return { staff: member, inviteCode };
    });
}

export const add = actionOf(inviteNew);
export const reinvite = actionOf(inviteAgain);
