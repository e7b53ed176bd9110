import { randomUUID } from 'node:crypto';
import { type Day, QUALIFICATION_COLUMN } from '@callmark/contract';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../../platform/db/database';
import { qualificationChecks as checks } from '../../qualifications/tables';
import { folded } from '../cells/text';
import type { Run } from '../job';

/** A column that holds a qualification's expiry. */
export interface ExpiryColumn {
  field: `qualification:${string}`;
  id: string;
  name: string;
  isNew: boolean;
}

export function expiryColumnsOf({
  sheet,
  qualifications,
}: Run): ExpiryColumn[] {
  const byName = new Map<string, ExpiryColumn>();
  for (const { field } of sheet.columns) {
    if (field?.startsWith(QUALIFICATION_COLUMN)) {
      const name = field.slice(QUALIFICATION_COLUMN.length);
      const own = qualifications.find(
        each => folded(each.name) === folded(name),
      );
      byName.set(folded(name), {
        field: `${QUALIFICATION_COLUMN}${name}`,
        id: own?.id ?? randomUUID(),
        name,
        isNew: !own,
      });
    }
  }
  return [...byName.values()];
}

export type Expiries = Record<ExpiryColumn['field'], Day | null | undefined>;

/** By person, the expiry of each of these that the agency has already checked. */
export async function loadExpiries(
  tx: Database,
  { caller }: Run,
  columns: readonly ExpiryColumn[],
): Promise<Map<string, Expiries>> {
  const expiries = new Map<string, Expiries>();
  for (const { field, id } of columns) {
    const rows = await tx
      .select({ talentId: checks.talentId, expiresOn: checks.expiresOn })
      .from(checks)
      .where(
        and(
          eq(checks.agencyId, caller.agency.id),
          eq(checks.qualificationId, id),
        ),
      );
    for (const { talentId, expiresOn } of rows) {
      expiries.set(talentId, { ...expiries.get(talentId), [field]: expiresOn });
    }
  }
  return expiries;
}
