import { apiKeyReplacementSchema, newAgencySchema } from '@callmark/contract';
import type { Command } from 'commander';
import { eq } from 'drizzle-orm';
import { rotateApiKey } from '../features/agencies/api-keys';
import { createAgency } from '../features/agencies/create-agency';
import { agencyJson } from '../features/agencies/records';
import { agencies } from '../features/agencies/tables';
import { ssoProviders } from '../features/sso/tables';
import type { Database } from '../platform/db/database';
import { brokenConstraint } from '../platform/db/errors';
import { SettingsError } from '../platform/settings';
import {
  AGENCY_OPTION,
  type AgencyOption,
  namedAgency,
  readOptions,
  run,
} from './run';

async function create(db: Database, options: unknown): Promise<object> {
  const fields = readOptions(newAgencySchema, options);
  try {
    return await createAgency(db, fields);
  } catch (error) {
    throw brokenConstraint(error) === 'agencies_slug'
      ? new SettingsError(`--slug: Another agency has "${fields.slug}".`)
      : error;
  }
}

async function list(db: Database): Promise<object> {
  const rows = await db
    .select({ agency: agencyJson, ssoIssuer: ssoProviders.issuer })
    .from(agencies)
    .leftJoin(ssoProviders, eq(ssoProviders.agencyId, agencies.id))
    .orderBy(agencies.slug);
  return rows.map(({ agency, ssoIssuer }) => ({ ...agency, ssoIssuer }));
}

async function rotate(db: Database, options: AgencyOption): Promise<object> {
  const { graceHours } = readOptions(apiKeyReplacementSchema, options);
  const agency = await namedAgency(db, options);
  return rotateApiKey(db, { kind: 'admin', agency }, graceHours);
}

export function addAgencyCommands(program: Command): void {
  const agency = program
    .command('agency')
    .description('agencies and their API keys');

  agency
    .command('create')
    .description('create an agency, and print its API key this once')
    .requiredOption('--name <name>', 'what its people see')
    .requiredOption('--slug <slug>', 'a short name, for commands and sign-on')
    .requiredOption('--timezone <zone>', 'such as Europe/London')
    .requiredOption('--currency <code>', 'such as GBP; it cannot be changed')
    .option('--country <code>', "such as GB; by default, the time zone's")
    .action((options: unknown) => run(db => create(db, options)));

  agency
    .command('list')
    .description('list the agencies')
    .action(() => run(list));

  agency
    .command('rotate-key')
    .description('print a new API key, and end the earlier ones')
    .addOption(AGENCY_OPTION)
    .option(
      '--grace-hours <hours>',
      'how long earlier keys go on working; 0 ends them at once',
      Number,
      24,
    )
    .action((options: AgencyOption) => run(db => rotate(db, options)));
}
