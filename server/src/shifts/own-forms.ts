import { and, eq, inArray } from 'drizzle-orm';
import type { Database } from '../db/database';
import { forms } from '../forms/tables';
import type { AgencyCaller } from '../http/caller';
import { refuseField } from '../http/refusal';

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
