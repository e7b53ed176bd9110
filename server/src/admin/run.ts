import { type Agency, faultSentence, faultsOf } from '@callmark/contract';
import { Option } from 'commander';
import { eq } from 'drizzle-orm';
import type * as z from 'zod';
import { runWithSettings } from '../failures';
import { agencyJson } from '../features/agencies/records';
import { agencies } from '../features/agencies/tables';
import { migrate } from '../migrate';
import { connect, type Database } from '../platform/db/database';
import { type Settings, SettingsError } from '../platform/settings';

/** Migrates, does the work, and prints its result as JSON. Words for people go to standard error. */
export function run(
  work: (db: Database, settings: Settings) => Promise<object>,
): Promise<void> {
  return runWithSettings(async settings => {
    const { db, pool } = connect(settings.DATABASE_URL);
    try {
      await migrate(pool);
      console.log(JSON.stringify(await work(db, settings), null, 2));
    } finally {
      await pool.end();
    }
  });
}

export function readOptions<Options>(
  schema: z.ZodType<Options>,
  given: unknown,
): Options {
  const result = schema.safeParse(given);
  if (result.error) {
    const lines = Object.entries(faultsOf(result.error)).map(
      ([name, fault]) =>
        `--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}: ${faultSentence(fault, 'en')}`,
    );
    throw new SettingsError(lines.join('\n'));
  }
  return result.data;
}

export const AGENCY_OPTION = new Option(
  '--agency <slug>',
  "the agency's short name",
).makeOptionMandatory();

export interface AgencyOption {
  agency: string;
}

export async function namedAgency(
  db: Database,
  { agency: slug }: AgencyOption,
): Promise<Agency> {
  const [row] = await db
    .select({ agency: agencyJson })
    .from(agencies)
    .where(eq(agencies.slug, slug.trim().toLowerCase()));
  if (!row) {
    throw new SettingsError(
      `--agency: No agency has the slug "${slug}". "agency list" shows them all.`,
    );
  }
  return row.agency;
}
