import type { AgencyPermission } from '@callmark/contract';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import { type Caller, rightsOf } from '../../platform/caller';
import { inScope } from '../../platform/db/scope';
import { attendance, refusedAttendance } from '../attendance/tables';
import { documents } from '../documents/tables';
import { expenses } from '../expenses/tables';
import { formPhotos } from '../forms/tables';
import { media } from './tables';

type Use = [
  table: PgTable & { talentId: AnyPgColumn },
  key: AnyPgColumn,
  permission: AgencyPermission,
];

const ARRIVAL_PHOTOS = [
  [attendance, attendance.checkInPhotoKey, 'roster.read'],
  [attendance, attendance.checkOutPhotoKey, 'roster.read'],
  [refusedAttendance, refusedAttendance.photoKey, 'roster.read'],
] satisfies Use[];

const PAPERWORK: Use[] = [
  [expenses, expenses.receiptKey, 'expenses'],
  [documents, documents.fileKey, 'documents'],
  [formPhotos, formPhotos.key, 'forms'],
];

function isNamedBy([table, key]: Use, condition?: SQL): SQL {
  const naming = and(eq(table.talentId, media.talentId), eq(key, media.key));
  return sql`exists (select from ${table} where ${and(naming, condition)})`;
}

/** Each use is also a foreign key, so forgetting one above makes the sweep fail instead of deleting a file. */
export const isUnreferenced: SQL[] = [...ARRIVAL_PHOTOS, ...PAPERWORK].map(
  use => sql`not ${isNamedBy(use)}`,
);

/** Talent may open their own files, and an owner any. Other staff may open those named by a record that they can read. */
export function mayOpen(caller: Caller): SQL<boolean> {
  const { allows } = rightsOf(caller);
  if (allows('own_records') || allows('agency.manage')) {
    return sql`(${inScope(media, caller)})`;
  }
  const allowed = ([, , permission]: Use): boolean => allows(permission);
  const reasons = [
    ...ARRIVAL_PHOTOS.filter(allowed).map(use =>
      isNamedBy(use, inScope(use[0], caller)),
    ),
    ...PAPERWORK.filter(allowed).map(use => isNamedBy(use)),
  ];
  return sql`(${sql.join([sql`false`, ...reasons], sql` or `)})`;
}
