import type { agencyEndpoints, BodyOf, Form } from '@callmark/contract';
import { and, eq } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import { NOW } from '../../platform/db/columns';
import type { Database } from '../../platform/db/database';
import { lockRecord } from '../../platform/lists/records';
import { found, refuseIfChanged } from '../../platform/refusal';
import { formJson, formList } from './records';
import { forms, formVersions } from './tables';

export function editForm(
  db: Database,
  caller: AgencyCaller,
  formId: string,
  { seen, ...changes }: BodyOf<typeof agencyEndpoints.editForm>,
): Promise<Form> {
  return db.transaction(async tx => {
    const { updatedAt, name, fields } = await lockRecord(
      tx,
      formList,
      caller,
      formId,
    );
    refuseIfChanged({ updatedAt }, seen);
    await tx.insert(formVersions).values({ formId, updatedAt, name, fields });
    const rows = await tx
      .update(forms)
      .set({ ...changes, updatedAt: NOW })
      .where(eq(forms.id, formId))
      .returning({ record: formJson });
    return found(rows).record;
  });
}

/** The form as it stood with this `updatedAt`. Where no such version is kept, as it stands. */
export async function versionOf(
  db: Database,
  form: Form,
  updatedAt = form.updatedAt,
): Promise<Form> {
  if (updatedAt === form.updatedAt) {
    return form;
  }
  const [earlier] = await db
    .select({ name: formVersions.name, fields: formVersions.fields })
    .from(formVersions)
    .where(
      and(
        eq(formVersions.formId, form.id),
        eq(formVersions.updatedAt, updatedAt),
      ),
    );
  return { ...form, ...earlier };
}
