import type { Agency, NewAgency } from '@callmark/contract';
import { getCountryForTimezone } from 'countries-and-timezones';
import type { Database } from '../../platform/db/database';
import { found } from '../../platform/refusal';
import { issueApiKey } from './api-keys';
import { agencyJson } from './records';
import { agencies } from './tables';

/** Unless it is given, the country is that of the time zone. */
export function createAgency(
  db: Database,
  fields: NewAgency,
): Promise<{ agency: Agency; apiKey: string }> {
  const country = fields.country ?? getCountryForTimezone(fields.timezone)?.id;
  return db.transaction(async tx => {
    const { agency } = found(
      await tx
        .insert(agencies)
        .values({ ...fields, country })
        .returning({ agency: agencyJson }),
    );
    return { agency, apiKey: await issueApiKey(tx, agency.id) };
  });
}
