import {
  ROLE_PERMISSIONS,
  type Staff,
  type StaffAccount,
  staffSchema,
} from '@callmark/contract';
import { eq } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { NOW } from '../../platform/db/columns';
import type { Database } from '../../platform/db/database';
import { jsonOf } from '../../platform/db/json';
import { type ListSpec, matching } from '../../platform/lists/spec';
import { found } from '../../platform/refusal';
import { agencyJson } from '../agencies/records';
import { agencies } from '../agencies/tables';
import { hasAuthenticator, mustAddAuthenticator, staff } from './tables';

export const staffJson = jsonOf(staff, staffSchema, { hasAuthenticator });

export const staffList: ListSpec<Staff> = {
  table: staff,
  json: staffJson,
  filters: matching(staff, 'status'),
};

export async function readStaffAccount(
  db: Database,
  id: string,
): Promise<StaffAccount> {
  const account = found(
    await db
      .select({ staff: staffJson, agency: agencyJson, mustAddAuthenticator })
      .from(staff)
      .innerJoin(agencies, eq(agencies.id, staff.agencyId))
      .where(eq(staff.id, id)),
  );
  return { ...account, permissions: [...ROLE_PERMISSIONS[account.staff.role]] };
}

export async function updateStaff(
  db: Database,
  id: string,
  changes: PgUpdateSetSource<typeof staff> = {},
): Promise<Staff> {
  const rows = await db
    .update(staff)
    .set({ ...changes, updatedAt: NOW })
    .where(eq(staff.id, id))
    .returning({ record: staffJson });
  return found(rows).record;
}
