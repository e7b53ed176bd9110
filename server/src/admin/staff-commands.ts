import {
  codeRequestSchema,
  LANGUAGES,
  newStaffSchema,
  type Staff,
  STAFF_ROLES,
} from '@callmark/contract';
import { type Command, Option } from 'commander';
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
import {
  AGENCY_OPTION,
  type AgencyOption,
  namedAgency,
  readOptions,
  run,
} from './run';

type Invite = (
  db: Database,
  caller: AgencyCaller,
  options: unknown,
  delivery: Delivery,
) => Promise<Invited<Staff>>;

const add: Invite = async (db, caller, options, delivery) => {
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

export function addStaffCommands(program: Command): void {
  const commands = program
    .command('staff')
    .description("the people who sign in to an agency's console");

  commands
    .command('add')
    .description('add a staff member, and mail or print their invitation code')
    .addOption(AGENCY_OPTION)
    .requiredOption('--email <email>', 'what they sign in with')
    .requiredOption('--name <name>', 'what the audit trail calls them')
    .addOption(
      new Option('--role <role>', 'what they may do')
        .choices(STAFF_ROLES)
        .makeOptionMandatory(),
    )
    .addOption(
      new Option('--language <code>', 'of their mail').choices(LANGUAGES),
    )
    .action(actionOf(add));

  commands
    .command('invite')
    .description('invite again, ending their password and authenticator')
    .addOption(AGENCY_OPTION)
    .requiredOption('--email <email>', 'what they sign in with')
    .action(actionOf(inviteAgain));
}
