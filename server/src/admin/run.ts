import type { Agency } from '@callmark/contract';
import { eq } from 'drizzle-orm';
import { runWithSettings } from '../failures';
import { agencyJson } from '../features/agencies/records';
import { agencies } from '../features/agencies/tables';
import { migrate } from '../migrate';
import { connect, type Database } from '../platform/db/database';
import { type Settings, SettingsError } from '../platform/settings';
import type { AgencyOption } from './options';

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
