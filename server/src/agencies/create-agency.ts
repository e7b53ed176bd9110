import type { Agency, NewAgency } from '@callmark/contract';
import { hashSecret, newSecret } from '../accounts/secrets';
import type { Database } from '../db/database';
import { found } from '../http/refusal';
import { agencyJson } from './records';
import { agencies, apiKeys } from './tables';

export async function issueApiKey(
  db: Database,
  agencyId: string,
): Promise<string> {
  const apiKey = newSecret('cmk');
  await db.insert(apiKeys).values({ agencyId, hash: hashSecret(apiKey) });
  return apiKey;
}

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
