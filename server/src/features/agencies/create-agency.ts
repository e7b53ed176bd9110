import type { Agency, NewAgency } from '@callmark/contract';
import type { Database } from '../../platform/db/database';
import { found } from '../../platform/refusal';
import { issueApiKey } from './api-keys';
import { agencyJson } from './records';
import { agencies } from './tables';

export function createAgency(
  db: Database,
  fields: NewAgency,
): Promise<{ agency: Agency; apiKey: string }> {
  return db.transaction(async tx => {
    const { agency } = found(
      await tx
        .insert(agencies)
        .values(fields)
        .returning({ agency: agencyJson }),
    );
    return { agency, apiKey: await issueApiKey(tx, agency.id) };
  });
}
