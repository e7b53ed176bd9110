import { and, eq, inArray } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { refuseField } from '../../platform/refusal';
import { forms } from '../forms/tables';

export async function requireOwnForms(
  db: Database,
  { agency }: AgencyCaller,
  formIds: string[] = [],
): Promise<void> {
  if (formIds.length > 0) {
    const known = await db.$count(
      forms,
      and(eq(forms.agencyId, agency.id), inArray(forms.id, formIds)),
    );
    refuseField('formIds', known < formIds.length ? 'unknown_record' : null);
  }
}
